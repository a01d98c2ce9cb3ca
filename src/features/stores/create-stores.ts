import type { StoreApi } from 'zustand/vanilla'

import type { Device, Services } from '../../native/services'
import { createFormats } from '../../storage/formats'
import { createAds, type AdsState } from '../ads/store'
import { createImport, type ImportState } from '../backup/import-store'
import { createBackup, type BackupActions } from '../backup/store'
import { createFeedback, type Feedback } from '../feedback/store'
import { createPicking, type PickingState } from '../picking/store'
import { createSearchHistory, type SearchHistory } from '../queries/history'
import { createQueries, type QueriesState } from '../queries/store'
import { createRoster, type RosterActions } from '../roster/store'
import { createTeams, type TeamActions } from '../teams/store'
import { createDocuments, noteDataVersion, type DocumentStores } from './documents'

export interface Stores {
  device: Device
  documents: DocumentStores
  feedback: Feedback
  roster: RosterActions
  teams: TeamActions
  queries: StoreApi<QueriesState>
  history: SearchHistory
  picking: StoreApi<PickingState>
  csvImport: StoreApi<ImportState>
  backup: BackupActions
  ads: StoreApi<AdsState>
  /** Reads the player's data. Never rejects. */
  load: () => Promise<void>
}

export function createStores(services: Services): Stores {
  const formats = createFormats(services.device.language)
  const feedback = createFeedback()
  const documents = createDocuments(services.storage, formats, feedback)
  const roster = createRoster(documents, feedback)
  const backup = createBackup(services, formats, documents, feedback)
  return {
    device: services.device,
    documents,
    feedback,
    roster,
    teams: createTeams(documents, feedback),
    queries: createQueries(),
    history: createSearchHistory(documents, feedback),
    picking: createPicking(),
    csvImport: createImport(services.files, roster, feedback),
    backup,
    ads: createAds(services, feedback),
    async load() {
      await Promise.all([
        ...Object.values(documents).map((document) => document.load()),
        backup.resumeRestore(),
      ])
      noteDataVersion(documents)
    },
  }
}
