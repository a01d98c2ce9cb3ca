import uniqBy from 'lodash/uniqBy'

import { EMPTY_QUERY, isPhrase, type Query } from './query'
import { combine, parse, type Clause } from './syntax/parse'
import { print, printTerm } from './syntax/print'
import type { Fix, Problem } from './syntax/problems'
import { replaceSpan, type Span } from './syntax/tokens'

/** The one value that a screen's box, chips and form all edit. */
export interface SearchInput {
  /** The terms that have left the box and become chips. */
  settled: Query
  /** What the box holds, as typed. */
  text: string
}

export const EMPTY_INPUT: SearchInput = { settled: EMPTY_QUERY, text: '' }

function merge(queries: Query[]): Query {
  const query = combine(queries)
  return { ...query, terms: uniqBy(query.terms, printTerm) }
}

export function readInput({ settled, text }: SearchInput): { query: Query; problems: Problem[] } {
  if (!text) return { query: settled, problems: [] }
  const { query, problems } = parse(text)
  return { query: merge([settled, query]), problems }
}

function overlap(one: Span, other: Span): boolean {
  return one.start < other.end && other.start < one.end
}

/** Moves the finished filters out of the box. Bare words and bad terms stay, and results do not change. */
export function settle(input: SearchInput): SearchInput {
  const { clauses, problems } = parse(input.text)
  const staying: Span[] = [
    ...problems,
    ...clauses.filter(({ query }) => query.terms.some(isPhrase)),
  ]
  const touches = (spans: Span[], clause: Clause): boolean =>
    spans.some((span) => overlap(span, clause))
  const held = clauses.filter((clause) => touches(staying, clause))
  const moving = clauses.filter((clause) => !touches(held, clause))
  if (moving.length === 0) return input

  const blanked = moving.reduce(
    (text, span) => replaceSpan(text, span, ' '.repeat(span.end - span.start)),
    input.text,
  )
  const next = {
    settled: merge([input.settled, ...moving.map(({ query }) => query)]),
    text: blanked.replace(/\s+/g, ' ').trim(),
  }
  // What stays may read otherwise once it closes up: "type: is:mega fire".
  const termsOf = (value: SearchInput): string =>
    readInput(value).query.terms.map(printTerm).sort().join()
  return termsOf(next) === termsOf(input) ? next : input
}

/** From a link, a saved search or an example. */
export function inputFromText(text: string): SearchInput {
  return settle({ settled: EMPTY_QUERY, text })
}

/** The valid part of the input as one line. */
export function inputToText(input: SearchInput): string {
  return print(readInput(input).query)
}

export function editInput(input: SearchInput, edit: (query: Query) => Query): SearchInput {
  const { settled, text } = settle(input)
  return { settled: edit(settled), text }
}

export function applyFix(input: SearchInput, fix: Fix): SearchInput {
  return { ...input, text: replaceSpan(input.text, fix, fix.text).trim() }
}
