import { possibleSkills, skillInUse } from '../lib/skill-rules'
import type { Creature } from '../types/creature'
import type { Caught, Roster } from '../types/player'
import type { Skill } from '../types/skill'
import type { Source, Subject } from './filters/filter'
import { CHOICE_FILTERS } from './filters/table'
import { ENTRIES, getVocabulary } from './filters/vocabulary'
import { leavesOf, type ChoiceTerm, type Leaf, type NumberTerm, type Query } from './query'

export const EMPTY_ROSTER: Roster = { favourites: new Map(), caught: new Map() }

export function subjectOf(creature: Creature, roster: Roster, withSwaps: boolean): Subject {
  const caught = roster.caught.get(creature.id)
  return {
    creature,
    caught,
    favourite: roster.favourites.has(creature.id),
    skills: withSwaps ? possibleSkills(creature) : [skillInUse(creature, caught)],
  }
}

/** The filter that bare words spell exactly: "feu", "shot out". */
export function filterSpeltBy(text: string): ChoiceTerm | undefined {
  for (const key of ['type', 'skill'] as const) {
    const option = getVocabulary(key).exact(text)
    if (option) return { kind: 'choice', key, values: [option.value] }
  }
  return undefined
}

function filterOf(leaf: Leaf): ChoiceTerm | NumberTerm | undefined {
  return leaf.kind === 'phrase' ? filterSpeltBy(leaf.text) : leaf
}

/** The parts of the roster that can change what the query matches. */
export function getRosterSources(query: Query): Source[] {
  return leavesOf(query.terms).flatMap(({ leaf }) => {
    const filter = filterOf(leaf)
    return (filter && ENTRIES[filter.key].reads) ?? []
  })
}

/** Under `with:swaps`, the skills that answer a filter which the skill in use does not. */
export function matchedSwaps(
  query: Query,
  creature: Creature,
  caught: Caught | undefined,
): Skill[] {
  if (!query.withSwaps || creature.swapSkillIds.length === 0) return []
  const answers = (skill: Skill, { key, values }: ChoiceTerm): boolean =>
    CHOICE_FILTERS[key]
      .valuesOf({ creature, caught, favourite: false, skills: [skill] })
      .some((value) => values.includes(value))

  const unanswered = leavesOf(query.terms).flatMap(({ leaf, negated }) => {
    const filter = filterOf(leaf)
    return !negated && filter?.kind === 'choice' && !answers(skillInUse(creature, caught), filter)
      ? filter
      : []
  })
  return possibleSkills(creature).filter((skill) => unanswered.some((term) => answers(skill, term)))
}
