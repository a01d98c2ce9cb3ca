import orderBy from 'lodash/orderBy'

import { creatures } from '../data/creatures'
import type { Creature } from '../types/creature'
import type { Language } from '../types/language'
import { DEFAULT_SORT, type ListSort, type Roster } from '../types/player'
import { addAll, emptySet, pick, sizeOf, subtract, tally } from './bitset'
import { createCreatureIndex, type CreatureIndex, type View } from './creature-index'
import { pickTerms } from './edit'
import { evaluate } from './evaluate'
import { CHOICE_FILTERS, type ChoiceKey, type NumberKey } from './filters/table'
import type { Matches } from './names/matcher'
import { creatureMatcher } from './names/matchers'
import type { Query, Term } from './query'

export interface SearchContext {
  roster: Roster
  language: Language
  /** Terms that a screen always applies, beside the player's. */
  within?: Term[]
}

export interface Ordering {
  /** Applies unless the query has a `sort:` of its own. */
  sort: ListSort
  /** Puts the best-fitting names first. */
  byFit: boolean
}

export interface Found {
  creatures: Creature[]
  /** Null when they are ranked by how well their names fit. */
  sortedBy: ListSort | null
}

export interface Engine {
  find: (query: Query, context: SearchContext, ordering?: Ordering) => Found
  count: (query: Query, context: SearchContext) => number
  /** For any option of the filter, how many creatures the query gives with that option picked. */
  countPicks: (query: Query, context: SearchContext, key: ChoiceKey) => (value: string) => number
  /** The filter's value for each creature that the query gives and that has one, ascending. */
  numbersOf: (query: Query, context: SearchContext, key: NumberKey) => number[]
}

function rankedRows(named: Matches[]): number[] {
  if (named.length < 2) return named[0]?.rows ?? []
  const fits = named.flatMap(({ rows, costs }) => rows.map((row, at) => ({ row, cost: costs[at] })))
  return [...new Set(orderBy(fits, ['cost', 'row']).map(({ row }) => row))]
}

function viewOf({ withSwaps }: Query, { roster, language, within }: SearchContext): View {
  return { roster, language, withSwaps, within }
}

export function createEngine(index: CreatureIndex): Engine {
  const { list } = index
  return {
    find(query, context, ordering = { sort: DEFAULT_SORT, byFit: true }) {
      const view = viewOf(query, context)
      const { matching, named } = evaluate(index, view, query.terms)
      const sort = query.sort ?? ordering.sort
      const order = index.order(sort, view)
      const ranked = ordering.byFit && !query.sort ? rankedRows(named) : []
      if (ranked.length === 0) return { creatures: pick(matching, order, list), sortedBy: sort }

      const first = pick(matching, ranked, list)
      const others = subtract(matching, addAll(emptySet(list.length), ranked))
      return {
        creatures: sizeOf(others) ? first.concat(pick(others, order, list)) : first,
        sortedBy: null,
      }
    },

    count: (query, context) =>
      sizeOf(evaluate(index, viewOf(query, context), query.terms).matching),

    countPicks(query, context, key) {
      const view = viewOf(query, context)
      const { codes, codesByRow } = index.choices(key, view)
      let candidates = evaluate(index, view, query.terms).matching
      let kept = 0
      // Where picks widen the search, an option adds its creatures to those already found.
      const [picks] = CHOICE_FILTERS[key].picks === 'any' ? pickTerms(query, key) : []
      if (picks) {
        kept = sizeOf(candidates)
        const others = query.terms.filter((term) => term !== picks)
        candidates = subtract(evaluate(index, view, others).matching, candidates)
      }
      const counts = tally(candidates, codesByRow, codes.size)
      return (value) => kept + (counts[codes.get(value) ?? codes.size] ?? 0)
    },

    numbersOf(query, context, key) {
      const view = viewOf(query, context)
      const { matching } = evaluate(index, view, query.terms)
      const { rows, valueByRow } = index.numbers(key, view)
      return pick(matching, rows, valueByRow) as number[]
    },
  }
}

export const engine = createEngine(createCreatureIndex(creatures.all, creatureMatcher))
