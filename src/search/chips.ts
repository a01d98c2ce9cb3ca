import truncate from 'lodash/truncate'
import uniqBy from 'lodash/uniqBy'

import type { Language } from '../types/language'
import { describeSort, describeTerm } from './describe'
import { withoutTerms } from './edit'
import { SETTINGS } from './filters/settings'
import { inputFromText, settle, type SearchInput } from './input'
import type { Query, Term } from './query'
import { printTerm } from './syntax/print'

export interface Chip {
  id: string
  label: string
  /** Absent for `with:` and `sort:`. */
  term?: Term
  /** The input once this chip is removed. */
  without: SearchInput
}

/** One chip for each finished filter, whether or not it is still in the box. */
export function chipsOf(input: SearchInput, language: Language): Chip[] {
  const { settled, text } = settle(input)
  const leaving = (query: Query): SearchInput => ({ settled: query, text })

  const chips: Chip[] = settled.terms.map((term) => ({
    id: printTerm(term),
    label: describeTerm(term, language),
    term,
    without: leaving(withoutTerms(settled, term)),
  }))
  if (settled.withSwaps) {
    chips.push({
      id: 'with',
      label: SETTINGS.with.label[language],
      without: leaving({ ...settled, withSwaps: false }),
    })
  }
  if (settled.sort) {
    chips.push({
      id: 'sort',
      label: describeSort(settled.sort, language),
      without: leaving({ ...settled, sort: null }),
    })
  }
  return uniqBy(chips, (chip) => chip.id)
}

/** A chip for all that narrows the results: each term, and the text left in the box. */
export function narrowingChips(input: SearchInput, language: Language): Chip[] {
  const { settled, text } = settle(input)
  const chips = chipsOf(input, language).filter((chip) => chip.term)
  if (!text.trim()) return chips
  const label = describeTerm(
    { kind: 'phrase', text: truncate(text.trim(), { omission: '…' }) },
    language,
  )
  return [...chips, { id: 'text', label, without: { settled, text: '' } }]
}

/** A saved or recent search in a player's words. */
export function describeText(query: string, language: Language): string {
  const input = inputFromText(query)
  return [input.text, ...chipsOf(input, language).map(({ label }) => label)]
    .filter(Boolean)
    .join(' · ')
}
