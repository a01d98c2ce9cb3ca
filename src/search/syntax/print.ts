import { NUMBER_FILTERS } from '../filters/table'
import type { Query, Term } from '../query'

const READS_AS_SYNTAX = /[():=<>≤≥≠]|(^| )([-−]|o[ru]( |$))/i

function printOperand(term: Term): string {
  return 'terms' in term ? `(${printTerm(term)})` : printTerm(term)
}

export function printTerm(term: Term): string {
  switch (term.kind) {
    case 'phrase':
      return READS_AS_SYNTAX.test(term.text) ? `"${term.text}"` : term.text
    case 'choice':
      return `${term.key}:${term.values.join(',')}`
    case 'between':
      return `${term.key}:${term.min}..${term.max}`
    case 'compare': {
      const isPlain = term.comparison === (NUMBER_FILTERS[term.key].colonMeans ?? '=')
      return `${term.key}${isPlain ? ':' : term.comparison}${term.value}`
    }
    case 'not':
      return term.term.kind === 'phrase' && term.term.text.includes(' ')
        ? `-"${term.term.text}"`
        : `-${printOperand(term.term)}`
    case 'all':
      return term.terms.map(printOperand).join(' ')
    case 'any':
      return term.terms.map(printTerm).join(' or ')
  }
}

/** The text that parses back to this query. Links and saved searches hold it. */
export function print({ terms, withSwaps, sort }: Query): string {
  const parts =
    terms.length === 1 && terms[0]?.kind === 'any' ? terms.map(printTerm) : terms.map(printOperand)
  if (withSwaps) parts.push('with:swaps')
  if (sort) parts.push(`sort:${sort.desc ? '-' : ''}${sort.column}`)
  return parts.join(' ')
}
