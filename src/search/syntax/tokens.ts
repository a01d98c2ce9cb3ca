export interface Span {
  start: number
  end: number
}

export interface Text extends Span {
  /** Without its quotes. */
  text: string
  /** Its quote is never closed. */
  open: boolean
}

export interface FilterToken extends Span {
  kind: 'filter'
  key: string
  operator: string
  /** Where the values begin, or would. */
  valuesStart: number
  values: Text[]
}

export type WordToken = Text & { kind: 'word'; quoted: boolean }

export type Token = FilterToken | WordToken | (Span & { kind: '(' | ')' | '-' })

const QUOTES = '"“”„«»'
const OPERATOR = String.raw`(?::\s*)?(?:[<>!]=|[<>≤≥≠])|[:=]=?`
const KEY = String.raw`[^\s()${QUOTES}:=<>!≤≥≠,]+`

const SPACES = /\s*/y
const FILTER_HEAD = new RegExp(String.raw`(${KEY})\s*(${OPERATOR})`, 'y')
const WORD = new RegExp(String.raw`[^\s()${QUOTES}]+`, 'y')
const QUOTED = new RegExp(`[${QUOTES}]([^${QUOTES}]*)([${QUOTES}]?)`, 'y')
// An apostrophe inside a value ("Farfetch'd") does not close it.
const SINGLE_QUOTED = /['‘’](.*?)(['‘’](?=[\s,)]|$)|$)/y
const VALUE = new RegExp(String.raw`\d+\s*(?:\.\.+|…)\s*\d+(?![^\s(),])|[^\s(),${QUOTES}]+`, 'y')
const COMMA = /\s*,+/y

const OPERATOR_READINGS: Record<string, string> = { '≤': '<=', '≥': '>=', '≠': '!=' }

function matchAt(pattern: RegExp, source: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at
  return pattern.exec(source)
}

function skipSpaces(source: string, at: number): number {
  return at + (matchAt(SPACES, source, at)?.[0].length ?? 0)
}

function textOf(match: RegExpExecArray): Text {
  const [whole, inner = whole, closing] = match
  return {
    start: match.index,
    end: match.index + whole.length,
    text: inner.trim(),
    open: closing === '',
  }
}

function readValue(source: string, from: number): Text | undefined {
  const at = skipSpaces(source, from)
  // In "type: atk>100" the type is still to come.
  if (at > from && matchAt(FILTER_HEAD, source, at)) return undefined
  const match =
    matchAt(QUOTED, source, at) ?? matchAt(SINGLE_QUOTED, source, at) ?? matchAt(VALUE, source, at)
  return match ? textOf(match) : undefined
}

function readFilter(source: string, head: RegExpExecArray): FilterToken {
  const [whole, key = '', typedOperator = ''] = head
  const comparison = typedOperator.replace(/^[:=\s]+/, '') || '='
  const valuesStart = head.index + whole.length
  const values: Text[] = []
  let end = valuesStart
  for (let value = readValue(source, end); value; value = readValue(source, end)) {
    values.push(value)
    const comma = matchAt(COMMA, source, value.end)
    end = value.end + (comma?.[0].length ?? 0)
    if (!comma) break
  }
  const operator = OPERATOR_READINGS[comparison] ?? comparison
  return { kind: 'filter', start: head.index, end, key, operator, valuesStart, values }
}

function readToken(source: string, at: number): Token {
  const first = source[at]
  if (first === '(' || first === ')') return { kind: first, start: at, end: at + 1 }
  if ((first === '-' || first === '−') && source[at + 1]?.trim())
    return { kind: '-', start: at, end: at + 1 }
  const head = matchAt(FILTER_HEAD, source, at)
  if (head) return readFilter(source, head)
  const quoted = matchAt(QUOTED, source, at)
  return { kind: 'word', quoted: quoted !== null, ...textOf(quoted ?? matchAt(WORD, source, at)!) }
}

export function tokenize(source: string): Token[] {
  const tokens: Token[] = []
  for (let at = skipSpaces(source, 0); at < source.length;) {
    const token = readToken(source, at)
    tokens.push(token)
    at = skipSpaces(source, token.end)
  }
  return tokens
}

export function replaceSpan(source: string, { start, end }: Span, replacement: string): string {
  return source.slice(0, start) + replacement + source.slice(end)
}
