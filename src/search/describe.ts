import type { Language } from '../types/language'
import type { ListSort } from '../types/player'
import { SETTINGS, SORT_LABELS } from './filters/settings'
import { CHOICE_FILTERS, NUMBER_FILTERS } from './filters/table'
import { optionOf } from './filters/vocabulary'
import type { ChoiceTerm, Term } from './query'

const WORDS = {
  en: { or: ' or ', and: ' and ', not: 'Not: ', quote: (text: string) => `“${text}”` },
  fr: {
    or: ' ou ',
    and: ' et ',
    not: 'Sauf\u00a0: ',
    quote: (text: string) => `«\u00a0${text}\u00a0»`,
  },
}

const SIGNS = { '=': '=', '!=': '≠', '<': '<', '<=': '≤', '>': '>', '>=': '≥' }

function describeChoice({ key, values }: ChoiceTerm, language: Language): string {
  const options = values.map((value) => optionOf(key, value))
  const ownChip = options.length === 1 ? options[0]?.chip : undefined
  if (ownChip) return ownChip[language]
  const list = options.map((option) => option.label[language]).join(WORDS[language].or)
  const lead = CHOICE_FILTERS[key].chipLead
  return lead ? `${lead[language]} ${list}` : list
}

/** A term in a player's words, as its chip shows it. */
export function describeTerm(term: Term, language: Language): string {
  const words = WORDS[language]
  const operand = (inner: Term): string =>
    'terms' in inner ? `(${describeTerm(inner, language)})` : describeTerm(inner, language)

  switch (term.kind) {
    case 'phrase':
      return words.quote(term.text)
    case 'choice':
      return describeChoice(term, language)
    case 'between':
      return `${NUMBER_FILTERS[term.key].label[language]} ${term.min}–${term.max}`
    case 'compare': {
      const { label, colonMeans } = NUMBER_FILTERS[term.key]
      const sign = term.comparison === colonMeans ? '' : `${SIGNS[term.comparison]} `
      return `${label[language]} ${sign}${term.value}`
    }
    case 'not': {
      const inner = term.term
      const option =
        inner.kind === 'choice' && inner.values.length === 1
          ? optionOf(inner.key, inner.values[0]!)
          : undefined
      return option?.negatedLabel?.[language] ?? words.not + operand(inner)
    }
    default:
      return term.terms.map(operand).join(term.kind === 'all' ? words.and : words.or)
  }
}

export function describeSort({ column, desc }: ListSort, language: Language): string {
  return `${SETTINGS.sort.label[language]} · ${SORT_LABELS[column][language]} ${desc ? '↓' : '↑'}`
}
