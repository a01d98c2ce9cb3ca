import sortedIndex from 'lodash/sortedIndex'
import sortedLastIndex from 'lodash/sortedLastIndex'

import { lettersOf } from '../lib/words'
import { addAll, emptySet, fullSet, intersect, subtract, unite, type Bitset } from './bitset'
import type { CreatureIndex, NumberTable, View } from './creature-index'
import type { ChoiceKey } from './filters/table'
import { optionOf } from './filters/vocabulary'
import type { Matches } from './names/matcher'
import { rangeOf, type NumberTerm, type Term } from './query'
import { filterSpeltBy } from './subject'

export interface Evaluation {
  matching: Bitset
  /** What each phrase that is not negated found by name, for ranking. */
  named: Matches[]
}

const LIST_NUMBER = /^#?(\d+)$/

function rowsOfOption(index: CreatureIndex, view: View, key: ChoiceKey, value: string): number[] {
  const { codes, rowsByCode } = index.choices(key, view)
  return rowsByCode[codes.get(optionOf(key, value).type ?? value) ?? rowsByCode.length] ?? []
}

function rowsInRange(term: NumberTerm, { rows, values }: NumberTable): number[] {
  const [min, max] = rangeOf(term)
  const [from, to] = [sortedIndex(values, min), sortedLastIndex(values, max)]
  const outside = term.kind === 'compare' && term.comparison === '!='
  return outside ? rows.slice(0, from).concat(rows.slice(to)) : rows.slice(from, to)
}

/** The rows that match all the terms. */
export function evaluate(index: CreatureIndex, view: View, terms: Term[]): Evaluation {
  const size = index.list.length
  const named: Matches[] = []

  function phrase(text: string, negated: boolean): Bitset {
    const digits = LIST_NUMBER.exec(text)?.[1]
    if (digits)
      return run({ kind: 'compare', key: 'no', comparison: '=', value: Number(digits) }, negated)

    let matches = index.names().match(text, view.language)
    const filter = filterSpeltBy(text)
    if (filter) {
      const letters = lettersOf(text)
      const begins = matches.rows.map((row) => {
        const { name, nameFr } = index.list[row]!
        return lettersOf(name).startsWith(letters) || lettersOf(nameFr).startsWith(letters)
      })
      matches = {
        rows: matches.rows.filter((_, at) => begins[at]),
        costs: matches.costs.filter((_, at) => begins[at]),
      }
    }
    if (!negated) named.push(matches)
    return addAll(filter ? run(filter, negated) : emptySet(size), matches.rows)
  }

  function run(term: Term, negated: boolean): Bitset {
    switch (term.kind) {
      case 'phrase':
        return phrase(term.text, negated)
      case 'choice':
        return term.values.reduce(
          (set, value) => addAll(set, rowsOfOption(index, view, term.key, value)),
          emptySet(size),
        )
      case 'compare':
      case 'between':
        return addAll(emptySet(size), rowsInRange(term, index.numbers(term.key, view)))
      case 'not':
        return subtract(fullSet(size), run(term.term, !negated))
      case 'all':
        return term.terms.reduce((set, inner) => intersect(set, run(inner, negated)), fullSet(size))
      case 'any':
        return term.terms.reduce((set, inner) => unite(set, run(inner, negated)), emptySet(size))
    }
  }

  return { matching: run({ kind: 'all', terms: terms.concat(view.within ?? []) }, false), named }
}
