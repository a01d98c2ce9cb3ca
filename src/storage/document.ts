import { seal, setAside, unseal, type Content, type Damage } from './envelope'
import type { Format } from './formats'
import type { KeyValueStore } from './key-value-store'

export type Fault = Damage | 'readFailed' | 'writeFailed'

export interface DocumentListener<T> {
  onValue: (value: T) => void
  onFault: (fault: Fault) => void
  /** Records were dropped or trimmed because the game data changed. */
  onOutdated: (count: number) => void
}

export interface StoredDocument<T> {
  /** Resolves once the first read has ended, well or not. */
  load: () => Promise<void>
  /** False while reads keep failing: the value in memory is then not all that is stored. */
  isRead: () => boolean
  /** Applies at once. Made before the stored value is known, it is applied again on top of it. */
  update: (change: (value: T) => T) => void
  /** Replaces the value, unless this restore already has. Resolves once that is written. */
  restore: (restoreId: string, value: T) => Promise<void>
}

const FIRST_RETRY_MS = 1000
const LONGEST_RETRY_MS = 30_000

/** One JSON document. Nothing is written before it has been read, and only one write runs at a time. */
export function openDocument<T>(
  storage: KeyValueStore,
  key: string,
  format: Format<T>,
  listener: DocumentListener<T>,
): StoredDocument<T> {
  type Change = (content: Content<T>) => Content<T>

  let content: Content<T> = { value: format.empty }
  let earlyChanges: Change[] | null = []
  let textToSetAside: string | null = null
  let isDirty = false
  let isBusy = false
  let failures = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  const awaitingRead: (() => void)[] = []
  const awaitingWrite: (() => void)[] = []

  function release(waiting: (() => void)[]): void {
    for (const resolve of waiting.splice(0)) resolve()
  }

  async function read(changes: Change[]): Promise<void> {
    const text = await storage.get(key)
    const { content: stored, damage, outdated } = unseal(format, text)
    content = changes.reduce((current, change) => change(current), stored)
    earlyChanges = null
    failures = 0
    if (damage || outdated > 0) textToSetAside = text
    // A newer release's document stays in place, for that release, until the player changes it.
    isDirty = content !== stored || (textToSetAside !== null && damage !== 'newer')

    listener.onValue(content.value)
    if (damage) listener.onFault(damage)
    if (outdated > 0) listener.onOutdated(outdated)
    release(awaitingRead)
  }

  async function synchronise(): Promise<void> {
    if (isBusy) return
    isBusy = true
    clearTimeout(retryTimer)
    try {
      if (earlyChanges) await read(earlyChanges)
      if (textToSetAside !== null) await setAside(storage, key, textToSetAside)
      textToSetAside = null
      while (isDirty) {
        const written = content
        await storage.set(key, seal(format, written))
        isDirty = content !== written
      }
      failures = 0
      release(awaitingWrite)
    } catch {
      if (failures === 0) listener.onFault(earlyChanges ? 'readFailed' : 'writeFailed')
      retryTimer = setTimeout(
        () => void synchronise(),
        Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS),
      )
    }
    isBusy = false
    release(awaitingRead)
  }

  function apply(change: Change): void {
    earlyChanges?.push(change)
    const next = change(content)
    if (next !== content) {
      content = next
      isDirty = true
      listener.onValue(next.value)
    }
    void synchronise()
  }

  return {
    load: () =>
      new Promise((resolve) => {
        awaitingRead.push(resolve)
        void synchronise()
      }),
    isRead: () => earlyChanges === null,
    update: (change) =>
      apply((current) => {
        const value = change(current.value)
        return value === current.value ? current : { ...current, value }
      }),
    restore: (restoreId, value) =>
      new Promise((resolve) => {
        awaitingWrite.push(resolve)
        apply((current) => (current.restoreId === restoreId ? current : { value, restoreId }))
      }),
  }
}
