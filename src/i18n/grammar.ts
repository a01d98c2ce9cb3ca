import type { Language } from '../types/language'

export interface Grammar {
  /** 19,125 or 19 125; 1.5 or 1,5. */
  figure: (value: number) => string
  /** The form of a word that goes with this number. */
  agree: (value: number, one: string, many?: string) => string
  /** "1 rock", "3 rocks". */
  count: (value: number, one: string, many?: string) => string
  /** "a, b and c". */
  allOf: (items: readonly string[]) => string
  /** "a, b or c". */
  anyOf: (items: readonly string[]) => string
  /** For a table of nouns, the function that writes "3 rocks or blocks". */
  counter: <Key extends string>(
    nouns: Record<Key, [one: string, many: string]>,
  ) => (value: number, keys: Key[]) => string
}

interface Rules {
  thousands: string
  decimal: string
  and: string
  or: string
  isSingular: (value: number) => boolean
}

function join(items: readonly string[], word: string): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${word} ${items.at(-1)}`
}

// Hermes has neither Intl.PluralRules nor Intl.ListFormat.
function createGrammar(rules: Rules): Grammar {
  const figure: Grammar['figure'] = (value) =>
    String(value)
      .replace('.', rules.decimal)
      .replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, rules.thousands))
  const agree: Grammar['agree'] = (value, one, many = `${one}s`) =>
    rules.isSingular(value) ? one : many
  return {
    figure,
    agree,
    count: (value, one, many) => `${figure(value)} ${agree(value, one, many)}`,
    allOf: (items) => join(items, rules.and),
    anyOf: (items) => join(items, rules.or),
    counter: (nouns) => (value, keys) => {
      const words = keys.map((key) => agree(value, nouns[key][0], nouns[key][1]))
      return `${figure(value)} ${join(words, rules.or)}`
    },
  }
}

export const GRAMMAR: Record<Language, Grammar> = {
  en: createGrammar({
    thousands: ',',
    decimal: '.',
    and: 'and',
    or: 'or',
    isSingular: (value) => value === 1,
  }),
  fr: createGrammar({
    thousands: '\u00a0',
    decimal: ',',
    and: 'et',
    or: 'ou',
    isSingular: (value) => value < 2,
  }),
}
