import type { ListSort, SortColumn } from '../../types/player'
import type { Comparison } from '../filters/filter'
import { NUMBER_FILTERS, type NumberKey } from '../filters/table'
import {
  findKey,
  isNumberKey,
  keyVocabulary,
  getVocabulary,
  type OptionKey,
} from '../filters/vocabulary'
import { COST } from '../names/fit'
import { allOf, anyOf, not, type NumberTerm, type Term } from '../query'
import type { Fix, Problem, ProblemKind } from './problems'
import type { FilterToken, Span, Text } from './tokens'

/** What one `key:value` asks for. A list keeps its good values when one is bad. */
export interface Reading {
  term?: Term
  sorts?: ListSort[]
  withSwaps?: boolean
}

const WHOLE_NUMBER = /^#?(\d{1,9})$/
const RANGE = /^(\d{1,9})\s*(?:\.\.+|…|-)\s*(\d{1,9})$/
const HALF_RANGE = /^\d+(\.+|…|-)$/

/** Adds what is wrong with the token to `problems`. */
export function readFilter(token: FilterToken, source: string, problems: Problem[]): Reading {
  const head = source.slice(token.start, token.valuesStart)

  function report(kind: ProblemKind, value: Span | undefined, fix?: Fix): undefined {
    const term = value
      ? head + source.slice(value.start, value.end)
      : source.slice(token.start, token.end)
    problems.push({ kind, term, start: token.start, end: token.end, fix })
  }

  function fixValue({ start, end }: Span, text: string | undefined): Fix {
    if (text) return { start, end, text, label: head + text }
    if (token.values.length === 1)
      return { start: token.start, end: token.end, text: '', label: '' }
    const others = token.values.filter((value) => value.start !== start)
    const kept = head + others.map((value) => source.slice(value.start, value.end)).join(',')
    return { start: token.start, end: token.end, text: kept, label: kept }
  }

  function fixHead(text: string): Fix {
    return {
      start: token.start,
      end: token.valuesStart,
      text,
      label: text + source.slice(token.valuesStart, token.end),
    }
  }

  function readNumber(key: NumberKey, value: Text): NumberTerm | undefined {
    const digits = WHOLE_NUMBER.exec(value.text)?.[1]
    if (digits) {
      const typed = token.operator as Comparison
      const comparison = typed === '=' ? (NUMBER_FILTERS[key].colonMeans ?? typed) : typed
      return { kind: 'compare', key, comparison, value: Number(digits) }
    }
    const ends = RANGE.exec(value.text)?.slice(1).map(Number)
    if (ends && token.operator !== '=')
      return report('notComparable', value, fixHead(`${token.key}:`))
    if (ends) return { kind: 'between', key, min: Math.min(...ends), max: Math.max(...ends) }
    if (HALF_RANGE.test(value.text)) return report('unfinished', value)
    return report('notANumber', value, fixValue(value, /\d{1,9}/.exec(value.text)?.[0]))
  }

  function readOption(key: OptionKey, value: Text): string | undefined {
    const vocabulary = getVocabulary(key)
    const option = vocabulary.exact(value.text)
    if (option) return option.value

    const [nearest] = vocabulary.near(value.text, 'en')
    const sign = key === 'sort' && value.text.startsWith('-') ? '-' : ''
    const isBeginning =
      value.end === source.length && vocabulary.near(value.text, 'en', COST.initial).length > 0
    return report(
      isBeginning ? 'unfinished' : 'unknownValue',
      value,
      fixValue(value, nearest && sign + nearest.value),
    )
  }

  const key = findKey(token.key)
  if (!key) {
    const [nearest] = keyVocabulary().near(token.key, 'en')
    const removal = { start: token.start, end: token.end, text: '', label: '' }
    report(
      'unknownKey',
      undefined,
      nearest ? fixHead(nearest.value + head.slice(token.key.length)) : removal,
    )
    return {}
  }

  const values = token.values.filter((value) => value.text && !value.open)
  if (values.length === 0 || values.length < token.values.length) report('unfinished', undefined)
  const negated = token.operator === '!='

  if (isNumberKey(key)) {
    const terms = values.flatMap((value) => readNumber(key, value) ?? [])
    return { term: negated ? allOf(terms) : anyOf(terms) }
  }
  if (token.operator !== '=' && (!negated || key === 'sort' || key === 'with')) {
    report('notComparable', undefined, fixHead(`${token.key}:`))
    return {}
  }
  if (key === 'sort') {
    const sorts = values.flatMap((value) => {
      const column = readOption(key, value) as SortColumn | undefined
      return column ? { column, desc: /^[-−]/.test(value.text) } : []
    })
    return { sorts }
  }
  const chosen = [...new Set(values.flatMap((value) => readOption(key, value) ?? []))]
  if (chosen.length === 0) return {}
  if (key === 'with') return { withSwaps: true }
  const term: Term = { kind: 'choice', key, values: chosen }
  return { term: negated ? not(term) : term }
}
