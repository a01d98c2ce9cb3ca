import { UnreadableFile } from '../lib/unreadable-file'
import type { PlayerData } from '../types/player'
import { DATA_META } from '../data/meta'
import { isNewerFormat, parseFields } from './envelope'
import { FORMAT_VERSION, type Documents, type Formats } from './formats'
import { isDate, type Losses } from './records'

export const MAX_BACKUP_BYTES = 8 * 1024 * 1024
const APP_MARK = 'riposte'

export const BACKUP_PARTS = [
  'favourites',
  'caught',
  'teams',
  'savedSearches',
  'recentSearches',
  'settings',
] satisfies (keyof PlayerData)[]

export interface Backup {
  data: PlayerData
  exportedAt: string
  /** Records that point to something this version's game data lacks. */
  outdated: number
}

export function writeBackup(formats: Formats, data: PlayerData, exportedAt: string): string {
  const toJson = <Part extends keyof PlayerData>(part: Part, value: Documents[Part]): unknown =>
    formats[part].toJson(value)
  return JSON.stringify({
    app: APP_MARK,
    format: FORMAT_VERSION,
    exportedAt,
    dataVersion: DATA_META.version,
    ...Object.fromEntries(BACKUP_PARTS.map((part) => [part, toJson(part, data[part])])),
  })
}

/** Reads an export whole, or throws `UnreadableFile`. */
export function readBackup(formats: Formats, text: string): Backup {
  const fields = parseFields(text)
  if (fields?.app !== APP_MARK) throw new UnreadableFile('notABackup')
  if (isNewerFormat(fields.format)) throw new UnreadableFile('newerBackup')

  const losses: Losses = { damaged: 0, outdated: 0 }
  const parts = BACKUP_PARTS.map(
    (part) => [part, formats[part].fromJson(fields[part], losses)] as const,
  )
  const { format, exportedAt } = fields
  if (
    format !== FORMAT_VERSION ||
    !isDate(exportedAt) ||
    losses.damaged > 0 ||
    parts.some(([, value]) => !value)
  ) {
    throw new UnreadableFile('damagedBackup')
  }
  return {
    data: Object.fromEntries(parts) as unknown as PlayerData,
    exportedAt,
    outdated: losses.outdated,
  }
}
