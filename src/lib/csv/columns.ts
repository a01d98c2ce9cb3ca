import { creaturesByName } from '../exact-names'
import { lettersOf } from '../words'
import { parseInteger, type Row } from './rows'
import { lookUp } from './spelling'

type Column = 'number' | 'level' | 'skillLevel' | 'name'

export interface Layout {
  columns: Partial<Record<Column, number>> & { number: number }
  /** The place, among the rows, of the first that holds a creature. */
  firstRow: number
  header: Row | undefined
}

/** In order of preference, for a sheet that has two of a kind. */
const HEADINGS: Record<Column, string[]> = {
  // prettier-ignore
  number: [
    'number', 'numéro', 'list number', 'shuffle number', 'pokemon number', 'numéro du pokémon', 'no', 'n°', 'nº', 'num', 'nr',
    'id',
  ],
  level: ['level', 'niveau', 'lvl', 'lv', 'niv'],
  // prettier-ignore
  skillLevel: [
    'skill level', 'skill lvl', 'skill lv', 'sl', 'niveau de talent', 'niveau du talent', 'niveau talent', 'niv talent',
    'niveau de compétence', 'niveau compétence', 'niveau de capacité',
  ],
  name: [
    'name',
    'nom',
    'pokemon name',
    'nom du pokémon',
    'pokémon',
    'créature',
    'species',
    'espèce',
  ],
}

const NATIONAL_HEADING = /national|dex/i

const COLUMNS = Object.keys(HEADINGS) as Column[]
const BY_LETTERS = new Map(
  COLUMNS.flatMap((column) =>
    HEADINGS[column].map((heading, rank) => [lettersOf(heading), { column, rank }]),
  ),
)

function headingsIn({ cells }: Row): Partial<Record<Column, number>> {
  const found = cells.flatMap((cell, place) => {
    const heading = cell.replace(/\(.*/, '').replace('#', 'id')
    return lookUp(heading, BY_LETTERS)
      .slice(0, 1)
      .map((entry) => ({ ...entry, place }))
  })
  const preferredLast = found.sort((one, other) => other.rank - one.rank || other.place - one.place)
  return Object.fromEntries(preferredLast.map(({ column, place }) => [column, place]))
}

function hasNumber({ cells }: Row): boolean {
  return cells.some((cell) => parseInteger(cell) !== undefined)
}

function isName(cell: string): boolean {
  return lookUp(cell, creaturesByName()).length > 0
}

function isDataCell(cell: string): boolean {
  return parseInteger(cell) !== undefined || isName(cell)
}

function opensWithCreature({ cells }: Row): boolean {
  return isDataCell(cells.find(Boolean) ?? '')
}

function countFilledCells({ cells }: Row): number {
  return cells.filter(Boolean).length
}

/** Whether `row` is a data row except for its first cell, which is neither data nor a heading. */
function hasInvalidFirstCell(row: Row): boolean {
  const [firstCell = '', ...otherCells] = row.cells.filter(Boolean)
  const hasHeading = Object.keys(headingsIn(row)).length > 0 || NATIONAL_HEADING.test(firstCell)
  return !hasHeading && otherCells.length > 0 && otherCells.every(isDataCell)
}

/** Returns the index of the first data row in a file with no header, or -1 if there is none. */
function findFirstDataRow(rows: Row[]): number {
  const validRow = rows.find(opensWithCreature)
  if (!validRow) return -1
  const dataWidth = countFilledCells(validRow)
  return rows.findIndex(
    (row) => row === validRow || (countFilledCells(row) === dataWidth && hasInvalidFirstCell(row)),
  )
}

/** Unlike a title, a header names a level or is as wide as its data. Over one column, its word must tell. */
function isHeaderOf(above: Row, data: Row): boolean {
  const { level, skillLevel } = headingsIn(above)
  if ((level ?? skillLevel) !== undefined) return true
  const width = countFilledCells(above)
  return width >= countFilledCells(data) && (width > 1 || NATIONAL_HEADING.test(above.cells.join()))
}

/** With no header the order is number, level, skill level, and a column of names can be anywhere. */
function layoutByPosition(rows: Row[], firstRow: number): Layout {
  const data = rows.slice(firstRow)
  const firstPlace = (holds: (cell: string) => boolean): number =>
    Math.min(...data.map(({ cells }) => cells.findIndex(holds)).filter((place) => place >= 0))
  const start = firstPlace(Boolean)
  const name = firstPlace(isName)
  const [number = 0, level, skillLevel] = [0, 1, 2, 3]
    .map((step) => start + step)
    .filter((place) => place !== name)
  return { firstRow, header: undefined, columns: { number, level, skillLevel, name } }
}

/** Finds the columns from the file's first rows. Undefined when none holds the numbers. */
export function findLayout(rows: Row[]): Layout | undefined {
  for (const [index, header] of rows.entries()) {
    const { number, ...otherColumns } = headingsIn(header)
    // A row with a numeric cell needs a second heading to count as a header.
    const isHeader =
      number !== undefined && (!hasNumber(header) || Object.keys(otherColumns).length > 0)
    if (isHeader) return { firstRow: index + 1, header, columns: { ...otherColumns, number } }
  }

  const firstRow = findFirstDataRow(rows)
  const above = rows[firstRow - 1]
  if (firstRow < 0 || (above && isHeaderOf(above, rows[firstRow]!))) return undefined
  const layout = layoutByPosition(rows, firstRow)
  return rows.some(({ cells }) => parseInteger(cells[layout.columns.number]) !== undefined)
    ? layout
    : undefined
}
