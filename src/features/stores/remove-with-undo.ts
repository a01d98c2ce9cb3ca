import type { Dictionary } from '../../i18n/dictionaries'
import { withEntry } from '../../lib/maps'
import type { Feedback } from '../feedback/store'
import type { Stored } from './documents'

/** Lists are ordered by their records' own dates, so the same record returns to the same place. */
export function removeWithUndo<T extends { id: string }>(
  collection: Stored<ReadonlyMap<string, T>>,
  record: T,
  feedback: Feedback,
  message: (t: Dictionary) => string,
): void {
  collection.update((records) => withEntry(records, record.id, undefined))
  feedback
    .getState()
    .toast(message, () => collection.update((records) => withEntry(records, record.id, record)))
}
