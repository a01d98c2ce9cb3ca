import type { ListSort } from '../types/player'
import type { Comparison } from './filters/filter'
import type { ChoiceKey, NumberKey } from './filters/table'

/** Bare words: a name, a list number, a type or a skill. */
export interface PhraseTerm {
  kind: 'phrase'
  text: string
}

/** Any of the values. */
export interface ChoiceTerm {
  kind: 'choice'
  key: ChoiceKey
  values: string[]
}

export type NumberTerm =
  | { kind: 'compare'; key: NumberKey; comparison: Comparison; value: number }
  | { kind: 'between'; key: NumberKey; min: number; max: number }

export type Leaf = PhraseTerm | ChoiceTerm | NumberTerm

export type Term = Leaf | { kind: 'not'; term: Term } | { kind: 'all' | 'any'; terms: Term[] }

export interface Query {
  /** A creature must match them all. */
  terms: Term[]
  withSwaps: boolean
  sort: ListSort | null
}

export const EMPTY_QUERY: Query = { terms: [], withSwaps: false, sort: null }

// These builders keep terms in the one shape that printing and parsing both preserve.

export function not(term: Term): Term {
  return term.kind === 'not' ? term.term : { kind: 'not', term }
}

export function isPhrase(term: Term): term is PhraseTerm {
  return term.kind === 'phrase'
}

function isWords(term: Term): boolean {
  return isPhrase(term) || isPhrase(not(term))
}

function hasWords(term: Term): boolean {
  return term.kind === 'all' ? term.terms.some(hasWords) : isPhrase(term)
}

/** The terms of one AND group, its bare words joined into one phrase at the end. */
export function conjoin(terms: Term[]): Term[] {
  // Brackets matter only while they hold a filter and keep two phrases apart.
  const keepApart = terms.filter(hasWords).length > 1
  const flat = terms.flatMap((term) =>
    term.kind !== 'all' || (keepApart && hasWords(term) && !term.terms.every(isWords))
      ? term
      : term.terms,
  )
  const words = flat.filter(isPhrase).map((phrase) => phrase.text)
  if (words.length === 0) return flat
  return [...flat.filter((term) => !isPhrase(term)), { kind: 'phrase', text: words.join(' ') }]
}

export function allOf(terms: Term[]): Term | undefined {
  const joined = conjoin(terms)
  return joined.length > 1 ? { kind: 'all', terms: joined } : joined[0]
}

export function anyOf(terms: Term[]): Term | undefined {
  const flat = terms.flatMap((term) => (term.kind === 'any' ? term.terms : term))
  return flat.length > 1 ? { kind: 'any', terms: flat } : flat[0]
}

/** Every leaf under the terms, and whether it stands under an odd number of negations. */
export function leavesOf(terms: Term[], negated = false): { leaf: Leaf; negated: boolean }[] {
  return terms.flatMap((term) => {
    if (term.kind === 'not') return leavesOf([term.term], !negated)
    return 'terms' in term ? leavesOf(term.terms, negated) : { leaf: term, negated }
  })
}

/** The inclusive range that a term accepts or, for `!=`, refuses. */
export function rangeOf(term: NumberTerm): [number, number] {
  if (term.kind === 'between') return [term.min, term.max]
  const { value } = term
  switch (term.comparison) {
    case '<':
      return [-Infinity, value - 1]
    case '<=':
      return [-Infinity, value]
    case '>':
      return [value + 1, Infinity]
    case '>=':
      return [value, Infinity]
    default:
      return [value, value]
  }
}
