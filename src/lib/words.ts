import deburr from 'lodash/deburr'

const READINGS: Record<string, string> = {
  œ: 'oe',
  '♀': ' female ',
  '♂': ' male ',
  '+': ' plus ',
  '!': ' exclamation ',
  '?': ' question ',
  α: ' alpha ',
  ω: ' omega ',
}

const PLAIN = /^[a-z]+( [a-z]+)*$/
const ACCENTS = /[\u0300-\u036f]|\ufe0f/g
const SYMBOLS = /[œ♀♂+!?αω]/g
const ELISIONS = /\bd['’‘`´ʼ]/g
const APOSTROPHES = /['’‘`´ʼ]/g
// Anything outside the punctuation blocks is a letter, so that text in another script finds
// nothing instead of everything.
const WORDS = /\d+|[a-z\u00c0-\u1fff\u2070-\u2fff\u3040-\ufefe\uff00-\uffff]+/g

/** The words of a text in lower case, without accents or punctuation, and with symbols read out. */
export function wordsOf(text: string): string[] {
  const lower = text.toLowerCase()
  if (PLAIN.test(lower)) return lower.split(' ')
  return (
    lower
      .normalize('NFD')
      .replace(ACCENTS, '')
      .replace(SYMBOLS, (symbol) => READINGS[symbol] ?? symbol)
      .replace(ELISIONS, 'd ')
      .replace(APOSTROPHES, '')
      .match(WORDS) ?? []
  )
}

/** What is left to compare once case, accents, spaces and punctuation are gone. */
export function lettersOf(text: string): string {
  return wordsOf(text).join('')
}

/** Compares alphabetically with `<`, the same on every device. */
export function sortKey(text: string): string {
  return deburr(text).toLowerCase()
}
