import type { Language, Localized } from '../../types/language'
import type { Span } from './tokens'

export const MAX_QUERY_CHARACTERS = 500
export const MAX_BRACKET_LEVELS = 16

const MESSAGES = {
  unknownKey: (term) => ({
    en: `“${term}” is not a filter.`,
    fr: `«\u00a0${term}\u00a0» n’est pas un filtre.`,
  }),
  unknownValue: (term) => ({
    en: `“${term}” has an unknown value.`,
    fr: `«\u00a0${term}\u00a0» a une valeur inconnue.`,
  }),
  notANumber: (term) => ({
    en: `“${term}” needs a whole number.`,
    fr: `«\u00a0${term}\u00a0» attend un nombre entier.`,
  }),
  notComparable: (term) => ({
    en: `“${term}” takes a colon, not a comparison.`,
    fr: `«\u00a0${term}\u00a0» s’écrit avec deux-points, sans comparaison.`,
  }),
  noKey: (term) => ({
    en: `“${term}” needs a filter in front of it.`,
    fr: `Il manque un filtre devant «\u00a0${term}\u00a0».`,
  }),
  notTopLevel: (term) => ({
    en: `“${term}” applies to the whole search: write it without brackets or a minus sign.`,
    fr: `«\u00a0${term}\u00a0» vaut pour toute la recherche\u00a0: écrivez-le sans parenthèses ni signe moins.`,
  }),
  twoSorts: (term) => ({
    en: `“${term}” conflicts with another sort. Keep one.`,
    fr: `«\u00a0${term}\u00a0» contredit un autre tri. Gardez-en un seul.`,
  }),
  strayBracket: () => ({
    en: 'A bracket closes but never opens.',
    fr: 'Une parenthèse se ferme sans s’ouvrir.',
  }),
  openBracket: () => ({ en: 'A bracket is still open.', fr: 'Une parenthèse est encore ouverte.' }),
  unfinished: (term) => ({
    en: `“${term}” is not finished yet.`,
    fr: `«\u00a0${term}\u00a0» n’est pas terminé.`,
  }),
  tooLong: () => ({
    en: `A search takes at most ${MAX_QUERY_CHARACTERS} characters.`,
    fr: `Une recherche compte au plus ${MAX_QUERY_CHARACTERS} caractères.`,
  }),
  tooDeep: () => ({
    en: `A search takes at most ${MAX_BRACKET_LEVELS} levels of brackets.`,
    fr: `Une recherche compte au plus ${MAX_BRACKET_LEVELS} niveaux de parenthèses.`,
  }),
} satisfies Record<string, (term: string) => Localized>

export type ProblemKind = keyof typeof MESSAGES

/** Puts `text` in place of its span. An empty text removes the span. */
export interface Fix extends Span {
  text: string
  /** The term as it reads once fixed. */
  label: string
}

export interface Problem extends Span {
  kind: ProblemKind
  /** The bad term, as typed. */
  term: string
  fix?: Fix
}

export function problemMessage({ kind, term }: Problem, language: Language): string {
  return MESSAGES[kind](term)[language]
}

/** The player is probably still typing it. */
export function isHalfTyped({ kind }: Problem): boolean {
  return kind === 'unfinished' || kind === 'openBracket'
}

/** The whole text was refused. */
export function isPastLimit({ kind }: Problem): boolean {
  return kind === 'tooLong' || kind === 'tooDeep'
}
