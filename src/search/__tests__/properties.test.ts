import fc from 'fast-check'

import { creatures } from '../../data/creatures'
import { SORT_COLUMNS } from '../../types/player'
import { chipsOf } from '../chips'
import { picksOf, toggleFilterValue } from '../edit'
import { engine } from '../engine'
import { CHOICE_FILTERS, CHOICE_KEYS, NUMBER_KEYS } from '../filters/table'
import { applyFix, settle } from '../input'
import { allOf, anyOf, conjoin, not } from '../query'
import { bestRemoval, search } from '../search'
import { suggest } from '../suggest'
import { parse } from '../syntax/parse'
import { print } from '../syntax/print'
import { CONTEXT, contextWith, ids, run, typed } from './helpers'
import { referenceSearch } from './reference'

const check = (numRuns, ...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns })

const valuesOf = (key) => CHOICE_FILTERS[key].options().map((option) => option.value)
const choice = fc
  .constantFrom(...CHOICE_KEYS)
  .chain((key) =>
    fc
      .uniqueArray(
        fc.constantFrom(
          ...valuesOf(key),
          ...(key === 'vs' ? ['300', 'ex3', 'event-5', 'mewtwo', 'ho-oh'] : []),
        ),
        { minLength: 1, maxLength: 3 },
      )
      .map((values) => ({ kind: 'choice', key, values })),
  )
const numberKey = fc.constantFrom(...NUMBER_KEYS)
const figure = fc.oneof(fc.nat(31), fc.nat(160))
const filter = fc.oneof(
  choice,
  choice,
  fc
    .tuple(numberKey, fc.constantFrom('=', '!=', '<', '<=', '>', '>='), figure)
    .filter(([key, comparison]) => key !== 'upto' || comparison !== '=')
    .map(([key, comparison, value]) => ({ kind: 'compare', key, comparison, value })),
  fc
    .tuple(numberKey, figure, figure)
    .map(([key, min, span]) => ({ kind: 'between', key, min, max: min + span })),
)
const phrase = fc
  .constantFrom('char', 'mr mime', 'or', 'Type: Null', 'ho-oh', '#16', 'feu', 'a', '-x (y)')
  .map((text) => ({ kind: 'phrase', text }))

function queryOf(leaf) {
  const { term } = fc.letrec((tie) => {
    const several = fc.array(tie('term'), { minLength: 2, maxLength: 3 })
    return {
      term: fc.oneof(
        { maxDepth: 3 },
        leaf,
        tie('term').map(not),
        several.map(allOf),
        several.map(anyOf),
      ),
    }
  })
  const sort = fc.record({ column: fc.constantFrom(...SORT_COLUMNS), desc: fc.boolean() })
  return fc.record({
    terms: fc.array(term, { maxLength: 3 }).map(conjoin),
    withSwaps: fc.boolean(),
    sort: fc.option(sort),
  })
}
const anyQuery = queryOf(fc.oneof(filter, filter, phrase))

const creature = fc.constantFrom(...creatures.all)
const context = fc
  .record({
    favourites: fc.array(
      creature.map(({ id }) => id),
      { maxLength: 60, size: 'max' },
    ),
    caught: fc.array(
      fc
        .tuple(creature, fc.nat(14), fc.nat(4), fc.nat(2))
        .map(([{ id, swapSkillIds }, level, skillLevel, swap]) => ({
          creatureId: id,
          level: level + 1,
          skillLevel: skillLevel + 1,
          swappedSkillId: swapSkillIds[swap],
        })),
      { maxLength: 120, size: 'max' },
    ),
  })
  .map(contextWith)

const FRAGMENTS =
  'type vs atk sort with is skill : : fire swaps mega 300 mew null or ou .. , - ( ) " « ’ > >= != = + ? # \\ * é'.split(
    ' ',
  )
const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS, ...'         '), maxLength: 200, size: 'max' }),
  fc
    .array(fc.constantFrom(...FRAGMENTS, 'type:fire', 'is:mega', 'type:', 'sort:atk', 'vs:fier'), {
      maxLength: 7,
    })
    .map((parts) => parts.join(' ')),
)

test('the engine equals a plain reference filter', () => {
  check(200, queryOf(filter), context, (query, given) => {
    expect(ids(print(query), given)).toEqual(referenceSearch(query, given.roster))
  })
})

test('printing then parsing returns the same query', () => {
  check(1000, anyQuery, (query) => {
    expect(parse(print(query))).toMatchObject({ query, problems: [] })
  })
})

test('the order of terms changes nothing', () => {
  const mirror = (term) =>
    term.kind === 'not'
      ? not(mirror(term.term))
      : term.terms
        ? { ...term, terms: term.terms.map(mirror).reverse() }
        : term
  check(300, anyQuery, (query) => {
    expect(ids(print(mirror(query)))).toEqual(ids(print(query)))
  })
})

test('the count on a form option is the result of tapping it', () => {
  check(
    200,
    anyQuery,
    context,
    fc.constantFrom(...CHOICE_KEYS),
    fc.nat(),
    (query, given, key, pick) => {
      const free = valuesOf(key).filter((value) => !picksOf(query, key).includes(value))
      const value = free[pick % free.length]
      expect(engine.countPicks(query, given, key)(value)).toBe(
        engine.find(toggleFilterValue(query, key, value), given).creatures.length,
      )
    },
  )
})

test('the counts on suggestions, on the swap offer and on an empty result are those of tapping them', () => {
  check(
    150,
    anyQuery,
    fc.constantFrom('fi', 'rock', '30', 'type:', 'skill:po', 'mew', 'is:mega or dra'),
    (settled, text) => {
      const input = { settled, text }
      const counted = suggest(input, text.length, CONTEXT).filter(({ opensFilter }) => !opensFilter)
      const removal = bestRemoval(input, CONTEXT)
      if (removal) counted.push({ count: removal.count, next: removal.without })
      const { creatures: found, swapGain } = search(input, CONTEXT)
      if (swapGain)
        counted.push({
          count: found.length + swapGain,
          next: { text, settled: { ...settled, withSwaps: true } },
        })
      expect(counted.map(({ count }) => count)).toEqual(
        counted.map(({ next }) => search(next, CONTEXT).creatures.length),
      )
    },
  )
})

test('any text can be searched, fixed, completed, printed and turned into chips', () => {
  check(1500, anyText, (text) => {
    const { creatures: found, query, problems } = run(text)
    for (const { fix } of problems) if (fix) parse(applyFix(typed(text), fix).text)
    suggest(typed(text), text.length, CONTEXT)
    chipsOf(typed(text), 'fr')
    expect(parse(print(query)).query).toEqual(query)
    expect(search(settle(typed(text)), CONTEXT).creatures.length).toBe(found.length)
  })
})
