import type { Creature } from '../../types/creature'
import type { TypeId } from '../../types/game'
import type { Localized } from '../../types/language'
import type { Caught } from '../../types/player'
import type { Skill } from '../../types/skill'

/** A creature as the filters see it. */
export interface Subject {
  creature: Creature
  /** The skill in use and, under `with:swaps`, every other that it could have. */
  skills: Skill[]
  caught: Caught | undefined
  favourite: boolean
}

/** The parts of a subject that can change. An index is made again when one that it reads does. */
export type Source = 'skills' | 'caught' | 'favourite'

export interface Option {
  /** As a query prints it. */
  value: string
  label: Localized
  /** Other ways to type it, beside its value and labels. */
  aliases?: string[]
  /** The type that the option stands for; `valuesOf` gives this in place of `value`. */
  type?: TypeId
  /** The chip of the negated option, where "Not …" reads badly. */
  negatedLabel?: Localized
  /** Replaces the filter's own chip. */
  chip?: Localized
}

interface FilterBase {
  /** Keys beside the filter's id. */
  aliases: string[]
  label: Localized
  help: Localized
  examples: Localized[]
  reads?: Source[]
}

export interface ChoiceFilter extends FilterBase {
  options: () => readonly Option[]
  /** A subject matches the options that this lists. */
  valuesOf: (subject: Subject) => readonly string[]
  /** What a chip says before the chosen options. */
  chipLead?: Localized
  /** Whether a second option picked in the form widens the search or narrows it. */
  picks: 'any' | 'all'
}

export type Comparison = '=' | '!=' | '<' | '<=' | '>' | '>='

export interface NumberFilter extends FilterBase {
  /** A subject with no value matches no comparison. */
  numberOf: (subject: Subject) => number | undefined
  /** What a plain colon means, when it is not equality. */
  colonMeans?: Comparison
  /** The form's limits, when the creatures' own values do not give them. */
  bounds?: [number, number]
}

/** `sort:` and `with:`, which shape the whole search instead of testing a creature. */
export interface Setting extends FilterBase {
  options: () => readonly Option[]
}
