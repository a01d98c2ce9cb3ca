import { createStore, type StoreApi } from 'zustand/vanilla'

import { DATA_META } from '../../data/meta'
import type { Dictionary } from '../../i18n/dictionaries'
import { openDocument, type Fault, type StoredDocument } from '../../storage/document'
import { storageKey } from '../../storage/envelope'
import type { DocumentName, Documents, Formats } from '../../storage/formats'
import type { KeyValueStore } from '../../storage/key-value-store'
import type { Feedback } from '../feedback/store'

/** A zustand store that writes through to one stored document. */
export type Stored<T> = Omit<StoreApi<T>, 'setState'> & StoredDocument<T>

export type DocumentStores = { [Name in DocumentName]: Stored<Documents[Name]> }

const PASSING_FAULTS = {
  readFailed: (t: Dictionary): string => t.storage.readFailed,
  writeFailed: (t: Dictionary): string => t.storage.writeFailed,
}

function tell(feedback: Feedback, name: DocumentName, fault: Fault): void {
  const { toasts, toast, ask } = feedback.getState()
  if (fault === 'readFailed' || fault === 'writeFailed') {
    const message = PASSING_FAULTS[fault]
    if (!toasts.some((shown) => shown.message === message)) toast(message)
    return
  }
  void ask((t) => ({
    title: t.storage.damageTitle(t.storage.documents[name]),
    message: t.storage[fault],
  }))
}

export function createDocuments(
  storage: KeyValueStore,
  formats: Formats,
  feedback: Feedback,
): DocumentStores {
  function open<Name extends DocumentName>(name: Name): Stored<Documents[Name]> {
    const { setState, ...store } = createStore<Documents[Name]>(() => formats[name].empty)
    const document = openDocument(storage, storageKey(name), formats[name], {
      onValue: (value) => setState(value, true),
      onFault: (fault) => tell(feedback, name, fault),
      onOutdated: (count) =>
        memory.update((known) => ({ ...known, dataNotice: (known.dataNotice ?? 0) + count })),
    })
    return { ...store, ...document }
  }

  const memory: DocumentStores['memory'] = open('memory')
  return {
    memory,
    settings: open('settings'),
    favourites: open('favourites'),
    caught: open('caught'),
    teams: open('teams'),
    savedSearches: open('savedSearches'),
    recentSearches: open('recentSearches'),
  }
}

/** Raises the one-time notice when the bundled data is not the one last seen. */
export function noteDataVersion({ memory }: DocumentStores): void {
  memory.update((known) => {
    if (known.dataVersion === DATA_META.version) return known
    const dataNotice = known.dataNotice ?? (known.dataVersion === null ? null : 0)
    return { ...known, dataVersion: DATA_META.version, dataNotice }
  })
}
