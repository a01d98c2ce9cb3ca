import memoize from 'lodash/memoize'
import once from 'lodash/once'

import { creatures } from '../../data/creatures'
import type { Creature } from '../../types/creature'
import { creaturesByName } from '../exact-names'
import { clampLevel, MAX_SKILL_LEVEL } from '../levels'
import { parseInteger, type Row } from './rows'
import { readSheet } from './sheet'
import { lookUp } from './spelling'

export const MAX_CSV_BYTES = 2 * 1024 * 1024
const MAX_NAME_CHARACTERS = 80

/** A level is absent when its cell is empty. */
export interface CatchRow {
  creatureId: string
  level?: number
  skillLevel?: number
}

export type SkipReason =
  'unknownNumber' | 'nameDisagrees' | 'badLevel' | 'badSkillLevel' | 'splitDecimal' | 'repeated'

export interface SkippedRow extends Row {
  reason: SkipReason
}

export interface CatchList {
  catches: CatchRow[]
  skipped: SkippedRow[]
}

const defaultForms = once(
  () =>
    new Map(
      creatures.all.filter((creature) => creature.defaultForm).map((form) => [form.number, form]),
    ),
)

/** NaN when the cell holds something other than a whole number. */
function levelIn(cell: string, max: number): number | undefined {
  return cell ? clampLevel(parseInteger(cell) ?? NaN, max) : undefined
}

/**
 * Reads a list of catches. `findByName` gives the creatures that a loosely written name could be,
 * best first. Throws `UnreadableFile`.
 */
export function readCatches(file: string, findByName: (name: string) => Creature[]): CatchList {
  const { columns, header, rows } = readSheet(file)
  const exactly = memoize((name: string) => lookUp(name, creaturesByName()))
  const loosely = memoize((name: string) =>
    name.length > MAX_NAME_CHARACTERS ? [] : findByName(name),
  )

  function identify(number: number | undefined, name: string): Creature | SkipReason {
    const named = name ? exactly(name) : []
    if (named.length === 1) return named[0]!
    const defaultForm = defaultForms().get(number ?? NaN)
    if (!defaultForm) return 'unknownNumber'
    if (!name) return defaultForm
    return (
      (named.length > 0 ? named : loosely(name)).find((form) => form.number === number) ??
      'nameDisagrees'
    )
  }

  function readRow({ cells }: Row): CatchRow | SkipReason {
    const cell = (place = Infinity): string => cells[place] ?? ''
    // Between commas, an unquoted "5,0" is two cells and shifts the rest of its row.
    const isShifted =
      header && header.cells.length > 1 && cell(header.cells.length) && cells.includes('0', 1)
    if (isShifted) return 'splitDecimal'

    const creature = identify(parseInteger(cell(columns.number)), cell(columns.name))
    if (typeof creature === 'string') return creature
    const level = levelIn(cell(columns.level), creature.maxLevel)
    const skillLevel = levelIn(cell(columns.skillLevel), MAX_SKILL_LEVEL)
    if (Number.isNaN(level)) return 'badLevel'
    return Number.isNaN(skillLevel)
      ? 'badSkillLevel'
      : { creatureId: creature.id, level, skillLevel }
  }

  const kept = new Map<string, { row: Row; record: CatchRow }>()
  const skipped: SkippedRow[] = []
  for (const row of rows) {
    const record = readRow(row)
    if (typeof record === 'string') {
      skipped.push({ ...row, reason: record })
      continue
    }
    const earlier = kept.get(record.creatureId)
    if (earlier) skipped.push({ ...earlier.row, reason: 'repeated' })
    kept.set(record.creatureId, { row, record })
  }
  return {
    catches: [...kept.values()].map(({ record }) => record),
    skipped: skipped.sort((one, other) => one.line - other.line),
  }
}
