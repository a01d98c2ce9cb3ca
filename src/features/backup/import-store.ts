import { createStore, type StoreApi } from 'zustand/vanilla'

import { MAX_CSV_BYTES, readCatches, type SkippedRow } from '../../lib/csv/catches'
import type { Files } from '../../native/services'
import { creatureMatcher } from '../../search/names/matchers'
import type { Feedback } from '../feedback/store'
import type { RosterActions } from '../roster/store'
import { pickAndParse } from './pick-file'

export interface ImportState {
  /** Of the last import. */
  skipped: SkippedRow[]
  importCsv: () => Promise<void>
}

export function createImport(
  files: Files,
  roster: RosterActions,
  feedback: Feedback,
): StoreApi<ImportState> {
  return createStore<ImportState>((set) => ({
    skipped: [],
    async importCsv() {
      const list = await pickAndParse(files, feedback, {
        maxBytes: MAX_CSV_BYTES,
        tooLarge: 'tooLarge',
        parse: (text) => readCatches(text, (name) => creatureMatcher().find(name, 'en')),
      })
      if (!list) return
      const { catches, skipped } = list
      const undo = catches.length > 0 ? roster.importCatches(catches) : undefined
      set({ skipped })
      feedback.getState().toast((t) => t.more.imported(catches.length, skipped.length), undo)
    },
  }))
}
