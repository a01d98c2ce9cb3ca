import type { Services } from '../../native/services'
import { BACKUP_PARTS, MAX_BACKUP_BYTES, readBackup, writeBackup } from '../../storage/backup'
import { storageKey } from '../../storage/envelope'
import type { Documents, Formats } from '../../storage/formats'
import type { PlayerData } from '../../types/player'
import type { Feedback } from '../feedback/store'
import type { DocumentStores } from '../stores/documents'
import { pickAndParse } from './pick-file'

export interface BackupActions {
  exportData: () => Promise<void>
  restore: () => Promise<void>
  /** Completes a restore that the app was closed in the middle of. */
  resumeRestore: () => Promise<void>
}

// A restore spans several documents. It is first written here whole, as its id, a line end and the
// export, so that it either happens in full or not at all.
const JOURNAL_KEY = storageKey('restore')

export function createBackup(
  { storage, files, device }: Services,
  formats: Formats,
  documents: DocumentStores,
  feedback: Feedback,
): BackupActions {
  const { ask, toast, dismissUndos } = feedback.getState()
  let latestRestoreId: string | undefined

  function replaceAll(restoreId: string, data: PlayerData): void {
    latestRestoreId = restoreId
    const replace = <Part extends keyof PlayerData>(
      part: Part,
      value: Documents[Part],
    ): Promise<void> => documents[part].restore(restoreId, value)
    void Promise.all(BACKUP_PARTS.map((part) => replace(part, data[part])))
      .then(() => (latestRestoreId === restoreId ? storage.remove(JOURNAL_KEY) : undefined))
      // A journal left behind is harmless: each document knows that this restore has reached it.
      .catch(() => undefined)
  }

  return {
    async exportData() {
      const now = new Date().toISOString()
      const data = Object.fromEntries(
        BACKUP_PARTS.map((part) => [part, documents[part].getState()]),
      )
      try {
        if (!BACKUP_PARTS.every((part) => documents[part].isRead()))
          throw new Error('The export would be partial')
        await files.shareJson(
          `riposte-${now.slice(0, 10)}.json`,
          writeBackup(formats, data as unknown as PlayerData, now),
        )
      } catch {
        toast((t) => t.more.exportFailed)
      }
    },

    async restore() {
      const backup = await pickAndParse(files, feedback, {
        maxBytes: MAX_BACKUP_BYTES,
        tooLarge: 'backupTooLarge',
        parse: (text) => readBackup(formats, text),
      })
      if (!backup) return
      const { data, exportedAt, outdated } = backup
      if (!(await ask((t) => t.more.confirmRestore(data, exportedAt, outdated)))) return

      const restoreId = device.newUuid()
      try {
        await storage.set(JOURNAL_KEY, `${restoreId}\n${writeBackup(formats, data, exportedAt)}`)
      } catch {
        return toast((t) => t.more.restoreFailed)
      }
      replaceAll(restoreId, data)
      dismissUndos()
      toast((t) => t.more.restored)
    },

    async resumeRestore() {
      try {
        const [restoreId, text] = (await storage.get(JOURNAL_KEY))?.split('\n') ?? []
        if (restoreId && text) replaceAll(restoreId, readBackup(formats, text).data)
      } catch {
        // The documents stand as they are, and the next launch tries again.
      }
    },
  }
}
