import once from 'lodash/once'

import { creatures } from '../../data/creatures'
import { lettersOf } from '../../lib/words'
import { MAX_BRACKET_LEVELS, type Problem } from './problems'
import { tokenize, type FilterToken, type Span, type WordToken } from './tokens'

/** A word, a filter or a pair of brackets. Its span takes in the minus sign before it. */
export interface Item extends Span {
  negated: boolean
  body: WordToken | FilterToken | { kind: 'group'; items: Item[] }
}

const namesWithColon = once(() =>
  creatures.all.flatMap(({ name, nameFr }) =>
    name.includes(':') ? [name, nameFr].map(lettersOf) : [],
  ),
)

/** A creature's name beats syntax: "Type: Null". One letter is too little to tell it from Normal. */
function asName(token: FilterToken): WordToken | undefined {
  const [value] = token.values
  if (!value || token.values.length > 1 || token.operator !== '=' || !/\d|\w\w/.test(value.text))
    return undefined
  const key = token.key.toLowerCase()
  const text = `${token.key} ${value.text}`
  if (!namesWithColon().some((name) => name.startsWith(key) && name.startsWith(lettersOf(text))))
    return undefined
  return { kind: 'word', start: token.start, end: token.end, text, quoted: true, open: false }
}

export function isOrWord({ body, negated }: Item): boolean {
  return body.kind === 'word' && !body.quoted && !negated && /^o[ru]$/i.test(body.text)
}

/** The items between the `or`s. An `or` that lacks a term on either side is a word. */
export function splitAtOr(items: Item[]): Item[][] {
  const branches: Item[][] = [[]]
  items.forEach((item, at) => {
    const branch = branches[branches.length - 1]!
    if (isOrWord(item) && branch.length > 0 && at < items.length - 1) branches.push([])
    else branch.push(item)
  })
  return branches
}

/** Nests the tokens by their brackets. Undefined when they go too deep. */
export function readItems(source: string, problems: Problem[]): Item[] | undefined {
  const enclosing: { items: Item[]; start: number; negated: boolean }[] = []
  let items: Item[] = []
  let signs: Span[] = []

  function closeGroup(end: number): void {
    const inner = items
    const { items: outer, start, negated } = enclosing.pop()!
    const isPunctuation =
      !negated && inner.every(({ body }) => body.kind === 'word') && splitAtOr(inner).length === 1
    items = outer
    if (isPunctuation) items.push(...inner.map((item) => ({ ...item, start, end })))
    else items.push({ start, end, negated, body: { kind: 'group', items: inner } })
  }

  for (const token of tokenize(source)) {
    if (token.kind === '-') {
      signs.push(token)
      continue
    }
    const { start } = signs[0] ?? token
    const { end } = token
    const negated = signs.length % 2 === 1
    signs = []
    if (token.kind === 'word' || token.kind === 'filter') {
      items.push({ start, end, negated, body: (token.kind === 'filter' && asName(token)) || token })
    } else if (token.kind === '(') {
      if (enclosing.push({ items, start, negated }) > MAX_BRACKET_LEVELS) return undefined
      items = []
    } else if (enclosing.length > 0) {
      closeGroup(end)
    } else {
      problems.push({
        kind: 'strayBracket',
        term: ')',
        start,
        end,
        fix: { start, end, text: '', label: '' },
      })
    }
  }

  if (enclosing[0])
    problems.push({ kind: 'openBracket', term: '(', start: enclosing[0].start, end: source.length })
  while (enclosing.length > 0) closeGroup(source.length)
  return items
}
