import uniqBy from 'lodash/uniqBy'

import { lettersOf } from '../lib/words'
import type { TypeId } from '../types/game'
import type { Language } from '../types/language'
import { describeTerm } from './describe'
import { choice, withPick, withTerm } from './edit'
import type { SearchContext } from './engine'
import type { Option } from './filters/filter'
import { CHOICE_KEYS, NUMBER_FILTERS } from './filters/table'
import {
  ENTRIES,
  findKey,
  isNumberKey,
  keyVocabulary,
  getVocabulary,
  type Key,
} from './filters/vocabulary'
import { editInput, settle, type SearchInput } from './input'
import { COST } from './names/fit'
import type { Term } from './query'
import { countResults } from './search'
import { parse } from './syntax/parse'
import { printTerm } from './syntax/print'
import { MAX_QUERY_CHARACTERS } from './syntax/problems'
import { replaceSpan, tokenize, type FilterToken, type Span, type Token } from './syntax/tokens'

export interface Suggestion {
  label: string
  /** The input once the suggestion is taken. */
  next: SearchInput
  type?: TypeId
  /** It only starts a filter, whose value is still to be typed. */
  opensFilter?: boolean
}

const MAX_SUGGESTIONS = 18
const MAX_PER_FILTER = 4
const MIN_WORD_LETTERS = 2
const MAX_PHRASE_WORDS = 3

function completeFilter(
  input: SearchInput,
  token: FilterToken,
  caret: number,
  language: Language,
): Suggestion[] {
  const key = findKey(token.key)
  if (!key) return []
  if (isNumberKey(key)) {
    const { query } = parse(input.text.slice(token.start, token.end))
    return query.terms.map((term) => ({ label: describeTerm(term, language), next: settle(input) }))
  }

  const value = token.values.find(({ start, end }) => start <= caret && caret <= end)
  if (!value && caret < token.end) return []
  const typed = value?.text ?? ''
  const sign = key === 'sort' && typed.startsWith('-') ? '-' : ''
  const options = lettersOf(typed)
    ? getVocabulary(key).near(typed, language)
    : ENTRIES[key].options()
  return options.slice(0, MAX_SUGGESTIONS).map((option) => ({
    label: option.label[language],
    type: option.type,
    next: settle({
      ...input,
      text: replaceSpan(input.text, value ?? { start: caret, end: caret }, sign + option.value),
    }),
  }))
}

/** The filters that some bare words could stand for. */
function offerFilters(input: SearchInput, span: Span, language: Language): Suggestion[] {
  const typed = input.text.slice(span.start, span.end)
  if (lettersOf(typed).length < MIN_WORD_LETTERS && !/^\d$/.test(typed)) return []
  const replacing = (text: string): SearchInput => ({
    ...input,
    text: replaceSpan(input.text, span, text).trim(),
  })
  // Outside brackets, `or` and `-`, a pick joins those of the form: Water beside Fire means either.
  const standsAlone = !/[(-]|\bo[ru]\b/i.test(replaceSpan(input.text, span, ''))

  function offer(term: Term, option?: Option): Suggestion {
    const next = standsAlone
      ? editInput(replacing(''), (query) =>
          term.kind === 'choice' && option
            ? withPick(query, term.key, option.value)
            : withTerm(query, term),
        )
      : settle(replacing(printTerm(term)))
    return { label: describeTerm(term, language), type: option?.type, next }
  }

  const suggestions = CHOICE_KEYS.flatMap((key) =>
    getVocabulary(key)
      .near(typed, language, key === 'skill' ? COST.middle + COST.runTogether : COST.initial + 1)
      .slice(0, key === 'vs' ? 2 : MAX_PER_FILTER)
      .map((option) => offer(choice(key, option.value), option)),
  )
  if (/^\d{1,3}$/.test(typed)) {
    suggestions.push(
      offer({ kind: 'compare', key: 'upto', comparison: '<=', value: Number(typed) }),
    )
    suggestions.push(offer({ kind: 'compare', key: 'atk', comparison: '>=', value: Number(typed) }))
  }
  for (const option of keyVocabulary()
    .near(typed, language, COST.beginning)
    .slice(0, MAX_PER_FILTER)) {
    const key = option.value as Key
    const operator = isNumberKey(key) && !NUMBER_FILTERS[key].colonMeans ? '>=' : ':'
    suggestions.push({
      label: `${option.label[language]}…`,
      next: replacing(key + operator),
      opensFilter: true,
    })
  }
  return suggestions
}

/** Tries the longest run of words that ends at the caret first: "shot ou" before "ou". */
function completeWords(
  input: SearchInput,
  tokens: Token[],
  last: number,
  language: Language,
): Suggestion[] {
  let first = last
  while (last - first + 1 < MAX_PHRASE_WORDS && tokens[first - 1]?.kind === 'word') first--
  for (; first <= last; first++) {
    const offers = offerFilters(
      input,
      { start: tokens[first]!.start, end: tokens[last]!.end },
      language,
    )
    if (offers.length > 0) return offers
  }
  return []
}

/** Completions of the term at the caret, each with the number of creatures it would give. */
export function suggest(
  input: SearchInput,
  caret: number,
  context: SearchContext,
): (Suggestion & { count?: number })[] {
  if (input.text.length > MAX_QUERY_CHARACTERS) return []
  const tokens = tokenize(input.text)
  const at = tokens.filter((token) => token.start < caret).length - 1
  const token = tokens[at]

  let suggestions: Suggestion[] = []
  if (token?.kind === 'word') suggestions = completeWords(input, tokens, at, context.language)
  if (token?.kind === 'filter' && (caret <= token.end || token.values.at(-1)?.end !== token.end)) {
    suggestions = completeFilter(input, token, caret, context.language)
  }
  return uniqBy(suggestions, ({ label }) => label)
    .map((offer) => ({
      ...offer,
      count: offer.opensFilter ? undefined : countResults(offer.next, context),
    }))
    .filter(({ count }) => count !== 0 || token?.kind === 'filter')
}

/** Builds the indexes that the first keystrokes would otherwise wait for. */
export function prepareSuggestions(): void {
  for (const key of CHOICE_KEYS) getVocabulary(key).near('a', 'en')
}
