import memoize from 'lodash/memoize'
import orderBy from 'lodash/orderBy'

import { TYPES } from '../../data/type-chart'
import { nameIn, splitName } from '../../lib/names'
import { lettersOf, wordsOf } from '../../lib/words'
import type { Creature } from '../../types/creature'
import type { TypeId } from '../../types/game'
import type { Language, Named } from '../../types/language'
import { createMatcher, type Matcher } from './matcher'
import type { NameParts } from './name'

const MEGA_WORDS = new Set(['mega', 'x', 'y'])

const typeWords = memoize((type: TypeId) => [...new Set([type, lettersOf(TYPES[type].nameFr)])])

function partsOf(name: string): { core: string[]; extras: string[] } {
  const { species, form } = splitName(name)
  const core: string[] = []
  const extras = form ? wordsOf(form) : []
  for (const word of wordsOf(species)) (MEGA_WORDS.has(word) ? extras : core).push(word)
  return { core, extras }
}

/** The ways to call one creature or mega, in both languages. */
export function spellingsOf(named: Named, hints: string[], secondary: boolean): NameParts[] {
  const english = partsOf(named.name)
  const nameFr = named.nameFr.replace('♀', ' femelle')
  if (named.name === nameFr) return [{ ...english, hints, secondary }]

  const french = partsOf(nameFr)
  const names: NameParts[] = [
    { ...english, hints, secondary, language: 'en' },
    { ...french, hints, secondary, language: 'fr' },
  ]
  // French players borrow the English form: "Dracaufeu shiny".
  if (english.extras.join() !== french.extras.join() && english.core[0] !== french.core[0]) {
    names.push({ core: french.core, extras: english.extras, hints, secondary, language: 'fr' })
  }
  // A region also goes by its adjective: "Alolan", "Unovan".
  const [first, ...others] = english.extras
  if (first?.endsWith('a') && !MEGA_WORDS.has(first)) {
    names.push({
      core: english.core,
      extras: [`${first}n`, ...others],
      hints,
      secondary,
      language: 'en',
    })
  }
  return names
}

function namesOfCreature(creature: Creature): NameParts[] {
  return [creature, ...creature.megas].flatMap((named) =>
    spellingsOf(named, typeWords(named.type), !creature.defaultForm),
  )
}

/** Players shorten the names of those they field, so `dusk` is Dusknoir before Duskull. */
export function createCreatureMatcher(list: readonly Creature[]): Matcher<Creature> {
  const speciesAttack = new Map(
    list.filter((creature) => creature.defaultForm).map((form) => [form.number, form.baseAttack]),
  )
  const strongestFirst = orderBy(
    [...list.keys()],
    (row) => speciesAttack.get(list[row]!.number),
    'desc',
  )
  return createMatcher(list, namesOfCreature, strongestFirst)
}

/** The name in the other language, when the text is in that one and not in the name shown. */
export function otherNameFound(
  creature: Creature,
  text: string,
  language: Language,
): string | undefined {
  const [first] = wordsOf(text)
  const other = splitName(nameIn(creature, language === 'en' ? 'fr' : 'en')).species
  const explains =
    first &&
    lettersOf(other).includes(first) &&
    !lettersOf(nameIn(creature, language)).includes(first)
  return explains ? other : undefined
}
