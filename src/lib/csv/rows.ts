export interface Row {
  /** Where the row starts in the file, from 1. */
  line: number
  cells: string[]
}

export const DELIMITERS = [',', ';', '\t'] as const
export type Delimiter = (typeof DELIMITERS)[number]

/** The rows that hold something, with trimmed cells. Null when a quote never closes. */
export function splitRows(text: string, delimiter: Delimiter, maxRows = Infinity): Row[] | null {
  const opening = / *=?"/y
  const rest = new RegExp(`[^${delimiter}\n]*`, 'y')
  const rows: Row[] = []
  let row: Row = { line: 1, cells: [] }
  let line = 1

  for (let at = 0; at <= text.length && rows.length < maxRows; at++) {
    let cell = ''
    opening.lastIndex = at
    if (opening.test(text)) {
      let closing = text.indexOf('"', opening.lastIndex)
      while (closing >= 0 && text[closing + 1] === '"') closing = text.indexOf('"', closing + 2)
      if (closing < 0) return null
      cell = text.slice(opening.lastIndex, closing).replace(/""/g, '"')
      line += cell.split('\n').length - 1
      at = closing + 1
    }
    rest.lastIndex = at
    row.cells.push((cell + (rest.exec(text)?.[0] ?? '')).trim())
    at = rest.lastIndex

    if (text[at] !== delimiter) {
      if (row.cells.some(Boolean)) rows.push(row)
      row = { line: ++line, cells: [] }
    }
  }
  return rows
}

const NUMERIC_CELL = /^['#]?\s*([+-]?\d+(?:[.,]\d+)?(?:e[+-]\d+)?)$/i

/** Parses `16`, `#016`, `5.0`, `5,0` or `1.6E+01`. Returns undefined if `cell` is not an integer. */
export function parseInteger(cell = ''): number | undefined {
  // NFKC converts full-width digits to ASCII.
  const numeral = NUMERIC_CELL.exec(cell.normalize('NFKC'))?.[1]
  const value = Number(numeral?.replace(',', '.'))
  return Number.isInteger(value) ? value : undefined
}
