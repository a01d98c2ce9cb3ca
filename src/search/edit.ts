import type { ListSort, SortColumn } from '../types/player'
import { CHOICE_FILTERS, type ChoiceKey, type NumberKey } from './filters/table'
import { not, rangeOf, type ChoiceTerm, type NumberTerm, type Query, type Term } from './query'
import { printTerm } from './syntax/print'

// What the form's controls read from a query and write to it. They leave every other term alone.

export type Range = [min: number, max: number]

export function choice(key: ChoiceKey, ...values: string[]): ChoiceTerm {
  return { kind: 'choice', key, values }
}

export function hasTerm(query: Query, term: Term): boolean {
  return withoutTerms(query, term).terms.length < query.terms.length
}

export function withoutTerms(query: Query, ...terms: Term[]): Query {
  const unwanted = terms.map(printTerm)
  return { ...query, terms: query.terms.filter((term) => !unwanted.includes(printTerm(term))) }
}

/** Adds the term, in place of its opposite. */
export function withTerm(query: Query, term: Term): Query {
  return { ...query, terms: [...withoutTerms(query, term, not(term)).terms, term] }
}

/** The terms that a filter's options stand for: one list of values, or one term for each. */
export function pickTerms(query: Query, key: ChoiceKey): ChoiceTerm[] {
  const terms = query.terms.filter(
    (term): term is ChoiceTerm => term.kind === 'choice' && term.key === key,
  )
  return CHOICE_FILTERS[key].picks === 'any'
    ? terms.slice(0, 1)
    : terms.filter((term) => term.values.length === 1)
}

export function picksOf(query: Query, key: ChoiceKey): string[] {
  return pickTerms(query, key).flatMap((term) => term.values)
}

export function toggleFilterValue(query: Query, key: ChoiceKey, value: string): Query {
  const single = choice(key, value)
  const [list] = pickTerms(query, key)
  if (!list || CHOICE_FILTERS[key].picks === 'all') {
    return hasTerm(query, single)
      ? withoutTerms(query, single)
      : { ...query, terms: [...query.terms, single] }
  }
  const values = list.values.includes(value)
    ? list.values.filter((other) => other !== value)
    : [...list.values, value]
  const replacement = values.length > 0 ? [choice(key, ...values)] : []
  return { ...query, terms: query.terms.flatMap((term) => (term === list ? replacement : term)) }
}

export function withPick(query: Query, key: ChoiceKey, value: string): Query {
  return picksOf(query, key).includes(value) ? query : toggleFilterValue(query, key, value)
}

export function rangeTerms(query: Query, key: NumberKey): NumberTerm[] {
  return query.terms.filter(
    (term): term is NumberTerm =>
      (term.kind === 'between' || (term.kind === 'compare' && term.comparison !== '!=')) &&
      term.key === key,
  )
}

/** An end that the query leaves open is infinite. */
export function rangeIn(query: Query, key: NumberKey): Range {
  const ranges = rangeTerms(query, key).map(rangeOf)
  return [Math.max(...ranges.map(([min]) => min)), Math.min(...ranges.map(([, max]) => max))]
}

export function withRange(query: Query, key: NumberKey, [min, max]: Range): Query {
  const others = withoutTerms(query, ...rangeTerms(query, key))
  if (min === -Infinity && max === Infinity) return others
  if (max === Infinity)
    return withTerm(others, { kind: 'compare', key, comparison: '>=', value: min })
  if (min === -Infinity)
    return withTerm(others, { kind: 'compare', key, comparison: '<=', value: max })
  return withTerm(others, { kind: 'between', key, min, max })
}

const BEST_FIRST_COLUMNS: SortColumn[] = ['atk', 'favourite', 'caught']

/** A second tap on a column reverses it. */
export function nextSort(current: ListSort | null, column: SortColumn): ListSort {
  return {
    column,
    desc: current?.column === column ? !current.desc : BEST_FIRST_COLUMNS.includes(column),
  }
}
