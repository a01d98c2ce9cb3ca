import type { Language } from '../../types/language'

/** One way to call an item. All words are as `wordsOf` gives them. */
export interface NameParts {
  /** The words that say what it is: the species. */
  core: string[]
  /** The words that tell it from its kin: form, "mega", "x". */
  extras?: string[]
  /** Words outside the name that may narrow it down but never find it alone: its type. */
  hints?: string[]
  /** Absent when the name is the same in both languages. */
  language?: Language
  /** Ranks after an equal fit. */
  secondary?: boolean
}

export interface Name {
  /** The item's place in the matcher's list. */
  row: number
  words: string[]
  /** The first letter of each word. */
  initials: string
  /** Bit masks over `words`. */
  coreMask: number
  ownMask: number
  language: Language | undefined
  secondary: boolean
}

export function compileName(parts: NameParts, row: number): Name {
  const { core, extras = [], hints = [], language, secondary = false } = parts
  const words = core.concat(extras, hints)
  return {
    row,
    words,
    coreMask: (1 << core.length) - 1,
    ownMask: (1 << (core.length + extras.length)) - 1,
    initials: words.map((word) => word[0]).join(''),
    language,
    secondary,
  }
}
