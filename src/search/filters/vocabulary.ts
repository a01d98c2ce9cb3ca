import memoize from 'lodash/memoize'
import once from 'lodash/once'
import uniqBy from 'lodash/uniqBy'

import { lettersOf, wordsOf } from '../../lib/words'
import type { Language } from '../../types/language'
import { createMatcher, type Matcher } from '../names/matcher'
import { creatureMatcher } from '../names/matchers'
import { countSlips } from '../names/slips'
import type { Option } from './filter'
import { opponentOption } from './opponents'
import { SETTINGS, type SettingKey } from './settings'
import { CHOICE_FILTERS, NUMBER_FILTERS, type ChoiceKey, type NumberKey } from './table'

const NEAR_OPPONENTS = 4

export type Key = ChoiceKey | NumberKey | SettingKey
export type OptionKey = ChoiceKey | SettingKey

/** Every entry of the filter table, in the order of the help page. */
export const ENTRIES = { ...CHOICE_FILTERS, ...NUMBER_FILTERS, ...SETTINGS }
export const KEYS = Object.keys(ENTRIES) as Key[]

export function isNumberKey(key: Key): key is NumberKey {
  return key in NUMBER_FILTERS
}

/** Turns what a player types into one of a list of options. */
export interface Vocabulary {
  /** The option that the text spells, in either language, singular or plural. */
  exact: (typed: string) => Option | undefined
  /** The options that the text could be meant for, best first, down to a fit of `maxCost`. */
  near: (typed: string, language: Language, maxCost?: number) => Option[]
}

function spellingsOf({ value, label, aliases = [] }: Option): string[] {
  return [...new Set([value, label.en, label.fr, ...aliases])]
}

function within<T>(
  matcher: Matcher<T>,
  typed: string,
  language: Language,
  maxCost = Infinity,
): T[] {
  const { rows, costs } = matcher.match(typed, language)
  return rows.filter((_, at) => costs[at]! <= maxCost).map((row) => matcher.items[row]!)
}

function createVocabulary(options: readonly Option[]): Vocabulary {
  const byValue = new Map(options.map((option) => [option.value, option]))
  const byLetters = once(
    () =>
      new Map(
        options.flatMap((option) =>
          spellingsOf(option).map((spelling) => [lettersOf(spelling), option]),
        ),
      ),
  )
  const matcher = once(() =>
    createMatcher(options, (option) =>
      [...spellingsOf(option), ...Object.values(option.chip ?? {})].map((spelling) => ({
        core: wordsOf(spelling),
      })),
    ),
  )
  return {
    exact(typed) {
      const known = byValue.get(typed)
      if (known) return known
      const letters = lettersOf(typed)
      const spelt = byLetters()
      return spelt.get(letters) ?? spelt.get(`${letters}s`) ?? spelt.get(letters.replace(/s$/, ''))
    },
    near(typed, language, maxCost) {
      const matches = within(matcher(), typed, language, maxCost)
      if (matches.length > 0 || maxCost !== undefined) return matches
      // Among so few options, even a short word with a slip can be told: "bgu".
      const letters = lettersOf(typed)
      return [...byLetters()].flatMap(([spelling, option]) =>
        countSlips(letters, spelling, 1, true) === 1 ? option : [],
      )
    },
  }
}

/** `vs:` takes some 2,000 stages and creatures beside the types, so they are looked up, not listed. */
function withOpponents(types: Vocabulary): Vocabulary {
  return {
    exact: (typed) => types.exact(typed) ?? opponentOption(typed),
    near(typed, language, maxCost) {
      const named = within(creatureMatcher(), typed, language, maxCost).slice(0, NEAR_OPPONENTS)
      const opponents = [typed, ...named.map(({ id }) => id)].flatMap(
        (value) => opponentOption(value) ?? [],
      )
      return uniqBy([...types.near(typed, language, maxCost), ...opponents], ({ value }) => value)
    },
  }
}

export const getVocabulary = memoize((key: OptionKey): Vocabulary => {
  const listed = createVocabulary(ENTRIES[key].options())
  return key === 'vs' ? withOpponents(listed) : listed
})

/** The keys themselves: each option's value is a `Key`. */
export const keyVocabulary = once(() =>
  createVocabulary(
    KEYS.map((key) => ({ value: key, label: ENTRIES[key].label, aliases: ENTRIES[key].aliases })),
  ),
)

export function findKey(typed: string): Key | undefined {
  return keyVocabulary().exact(typed)?.value as Key | undefined
}

/** For a value that comes from a query, and so is known to be valid. */
export function optionOf(key: OptionKey, value: string): Option {
  const option = getVocabulary(key).exact(value)
  if (!option) throw new Error(`"${value}" is not a value of ${key}:`)
  return option
}
