import maxBy from 'lodash/maxBy'

import { UnreadableFile } from '../unreadable-file'
import { findLayout, type Layout } from './columns'
import { DELIMITERS, splitRows, parseInteger, type Row } from './rows'

export interface Sheet extends Omit<Layout, 'firstRow'> {
  rows: Row[]
}

const SAMPLE_ROWS = 50

/** The data rows of a CSV file and the place of each column. Throws `UnreadableFile`. */
export function readSheet(file: string): Sheet {
  if (file.includes('\0')) throw new UnreadableFile('binary')
  const text = file.replace(/\r\n?/g, '\n').replace(/^\ufeff?("?sep=."?[,;\t]*(?=\n|$))?/i, '')
  if (!/[^\s,;]/.test(text)) throw new UnreadableFile('empty')

  // The right delimiter is the one under which the sample has the most headings, and then the
  // largest share of numbers.
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: splitRows(text, delimiter, SAMPLE_ROWS),
  }))
  const readings = samples.flatMap(({ delimiter, rows }) => {
    const layout = rows && findLayout(rows)
    if (!layout) return []
    const cells = rows.slice(layout.firstRow).flatMap((row) => row.cells.filter(Boolean))
    const numbers = cells.filter((cell) => parseInteger(cell) !== undefined)
    const headings = layout.header ? Object.keys(layout.columns).length : 0
    return { delimiter, layout, score: headings + numbers.length / (cells.length + 1) }
  })
  const best = maxBy(readings, ({ score }) => score)
  if (!best)
    throw new UnreadableFile(samples.every(({ rows }) => rows) ? 'noNumberColumn' : 'openQuote')

  const rows = splitRows(text, best.delimiter)
  if (!rows) throw new UnreadableFile('openQuote')
  const { columns, header, firstRow } = best.layout
  const headerText = header?.cells.join()
  return {
    columns,
    header,
    rows: rows.slice(firstRow).filter(({ cells }) => cells.join() !== headerText),
  }
}
