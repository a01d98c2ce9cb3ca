import isEqual from 'lodash/isEqual'

import { lettersOf } from '../../lib/words'
import type { ListSort } from '../../types/player'
import { allOf, anyOf, conjoin, EMPTY_QUERY, not, type Query, type Term } from '../query'
import { isOrWord, readItems, splitAtOr, type Item } from './items'
import { MAX_QUERY_CHARACTERS, type Problem, type ProblemKind } from './problems'
import { readFilter } from './read-filter'
import type { Span, WordToken } from './tokens'

/** A top-level stretch of the text, and what it adds to the query. */
export interface Clause extends Span {
  query: Query
}

export interface Parsed {
  /** The finished, valid terms. */
  query: Query
  problems: Problem[]
  clauses: Clause[]
}

/** All the queries at once. A later sort replaces an earlier one. */
export function combine(queries: Query[]): Query {
  return {
    terms: conjoin(queries.flatMap((query) => query.terms)),
    withSwaps: queries.some((query) => query.withSwaps),
    sort: queries.reduce<ListSort | null>((sort, query) => query.sort ?? sort, null),
  }
}

function refuse(kind: ProblemKind, source: string): Parsed {
  return {
    query: EMPTY_QUERY,
    clauses: [],
    problems: [{ kind, term: '', start: 0, end: source.length }],
  }
}

/** Never throws: whatever cannot be read is left out of the query and named in `problems`. */
export function parse(source: string): Parsed {
  if (source.length > MAX_QUERY_CHARACTERS) return refuse('tooLong', source)
  const problems: Problem[] = []
  const settings: Clause[] = []

  function report(kind: ProblemKind, { start, end }: Span, text?: string): undefined {
    const fix = text === undefined ? undefined : { start, end, text, label: text }
    problems.push({ kind, term: source.slice(start, end), start, end, fix })
  }

  function readWord(word: WordToken): Term | undefined {
    if (word.open) return report('unfinished', word)
    if (!word.quoted && /^[<>≤≥=]/.test(word.text)) return report('noKey', word, `atk${word.text}`)
    return lettersOf(word.text)
      ? { kind: 'phrase', text: word.text.replace(/\s+/g, ' ') }
      : undefined
  }

  function readBody(item: Item, nested: boolean): Term | undefined {
    const { body, start, end } = item
    if (body.kind === 'word') return readWord(body)
    if (body.kind === 'group') return readBranches(splitAtOr(body.items), true)

    const { term, sorts = [], withSwaps } = readFilter(body, source, problems)
    const asked: Query[] = sorts.map((sort) => ({ ...EMPTY_QUERY, sort }))
    if (withSwaps) asked.push({ ...EMPTY_QUERY, withSwaps })
    if (asked.length > 0 && (nested || item.negated)) return report('notTopLevel', item, '')
    settings.push(...asked.map((query) => ({ start, end, query })))
    return term
  }

  function readTerms(items: Item[], nested: boolean): Term[] {
    return items.flatMap((item) => {
      const term = readBody(item, nested)
      return term && item.negated ? not(term) : (term ?? [])
    })
  }

  function readBranches(branches: Item[][], nested: boolean): Term | undefined {
    return anyOf(branches.flatMap((items) => allOf(readTerms(items, nested)) ?? []))
  }

  function clause({ start, end }: Span, term: Term | undefined): Clause[] {
    return term ? [{ start, end, query: { ...EMPTY_QUERY, terms: [term] } }] : []
  }

  /** The order of terms never matters, so of two different sorts neither can win. */
  function agreedSettings(): Clause[] {
    const sorts = settings.filter(({ query }) => query.sort)
    const rival = sorts.find(({ query }) => !isEqual(query.sort, sorts[0]?.query.sort))
    if (!rival) return settings
    report('twoSorts', rival, '')
    return settings.filter(({ query }) => !query.sort)
  }

  const items = readItems(source, problems)
  if (!items) return refuse('tooDeep', source)
  const last = items[items.length - 1]
  if (last && items.length > 1 && isOrWord(last) && /\s$/.test(source))
    report('unfinished', items.pop()!)

  const branches = splitAtOr(items)
  const clauses =
    branches.length > 1
      ? clause({ start: 0, end: source.length }, readBranches(branches, false))
      : items.flatMap((item) => clause(item, readTerms([item], false)[0]))
  clauses.push(...agreedSettings())
  return { query: combine(clauses.map(({ query }) => query)), problems, clauses }
}
