import { FORMAT_VERSION, type Format } from './formats'
import type { KeyValueStore } from './key-value-store'
import { fieldsOf, isNumber, isText, type Fields, type Losses } from './records'

export interface Content<T> {
  value: T
  /** The last restore that reached this document. */
  restoreId?: string
}

export type Damage = 'corrupt' | 'newer' | 'badRecords'

export interface Opened<T> {
  content: Content<T>
  damage?: Damage
  outdated: number
}

export function storageKey(name: string): string {
  return `riposte/v1/${name}`
}

export function parseFields(text: string): Fields | undefined {
  try {
    return fieldsOf(JSON.parse(text))
  } catch {
    return undefined
  }
}

export function isNewerFormat(version: unknown): boolean {
  return isNumber(version) && version > FORMAT_VERSION
}

export function seal<T>(format: Format<T>, { value, restoreId }: Content<T>): string {
  return JSON.stringify({ format: FORMAT_VERSION, restoreId, data: format.toJson(value) })
}

export function unseal<T>(format: Format<T>, text: string | null): Opened<T> {
  const blank = { content: { value: format.empty }, outdated: 0 }
  if (text === null) return blank
  const { format: version, restoreId, data } = parseFields(text) ?? {}
  if (isNewerFormat(version)) return { ...blank, damage: 'newer' }

  const losses: Losses = { damaged: 0, outdated: 0 }
  const value = version === FORMAT_VERSION ? format.fromJson(data, losses) : undefined
  if (value === undefined) return { ...blank, damage: 'corrupt' }
  return {
    content: { value, restoreId: isText(restoreId) ? restoreId : undefined },
    damage: losses.damaged > 0 ? 'badRecords' : undefined,
    outdated: losses.outdated,
  }
}

/** Keeps a text that is about to be replaced, without replacing one kept earlier. */
export async function setAside(storage: KeyValueStore, key: string, text: string): Promise<void> {
  for (let slot = 1; ; slot++) {
    const asideKey = `${key}/aside-${slot}`
    const kept = await storage.get(asideKey)
    if (kept === null) return storage.set(asideKey, text)
    if (kept === text) return
  }
}
