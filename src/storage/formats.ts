import { opponentFromParams } from '../lib/opponent'
import { LANGUAGES, type Language } from '../types/language'
import { DEFAULT_SORT, SORT_COLUMNS, type AppMemory, type PlayerData } from '../types/player'
import {
  fieldsOf,
  isNumber,
  isText,
  lose,
  readCaught,
  readFavourite,
  readSavedSearch,
  readTeam,
  type Fields,
  type Losses,
  type RecordReader,
} from './records'

/** Of stored documents and of exports alike. Raising it takes a migration from every earlier one. */
export const FORMAT_VERSION = 1

export type Documents = PlayerData & { memory: AppMemory }
export type DocumentName = keyof Documents

export interface Format<T> {
  empty: T
  toJson: (value: T) => unknown
  /** Undefined when the data as a whole has the wrong shape. */
  fromJson: (data: unknown, losses: Losses) => T | undefined
}

export type Formats = { [Name in DocumentName]: Format<Documents[Name]> }

function collection<T>(
  read: RecordReader<T>,
  idOf: (record: T) => string,
): Format<ReadonlyMap<string, T>> {
  return {
    empty: new Map(),
    toJson: (records) => [...records.values()],
    fromJson(data, losses) {
      if (!Array.isArray(data)) return undefined
      const records = new Map<string, T>()
      for (const item of data) {
        const record = read(fieldsOf(item) ?? {}, losses)
        if (record) records.set(idOf(record), record)
      }
      return records
    },
  }
}

/** A field that is missing or wrong takes its default. */
function preferences<T>(read: (fields: Fields) => T): Format<T> {
  return {
    empty: read({}),
    toJson: (value) => value,
    fromJson(data) {
      const fields = fieldsOf(data)
      return fields && read(fields)
    },
  }
}

export function createFormats(deviceLanguage: Language): Formats {
  return {
    favourites: collection(readFavourite, ({ creatureId }) => creatureId),
    caught: collection(readCaught, ({ creatureId }) => creatureId),
    teams: collection(readTeam, ({ id }) => id),
    savedSearches: collection(readSavedSearch, ({ id }) => id),
    recentSearches: {
      empty: [],
      toJson: (queries) => queries,
      fromJson: (data, losses) =>
        Array.isArray(data)
          ? data.flatMap((query) => (isText(query) ? query : (lose(losses, 'damaged') ?? [])))
          : undefined,
    },
    settings: preferences(({ language, listSort }) => {
      const { column, desc } = fieldsOf(listSort) ?? {}
      return {
        language: LANGUAGES.find((known) => known === language) ?? deviceLanguage,
        listSort: {
          column: SORT_COLUMNS.find((known) => known === column) ?? DEFAULT_SORT.column,
          desc: desc === true,
        },
      }
    }),
    memory: preferences((fields) => {
      const { type, stageId } = fieldsOf(fields.finderOpponent) ?? {}
      return {
        finderOpponent: isText(type)
          ? opponentFromParams({ type, stage: isText(stageId) ? stageId : undefined })
          : null,
        finderOnlyCaught: fields.finderOnlyCaught === true,
        consentInviteDismissed: fields.consentInviteDismissed === true,
        dataVersion: isText(fields.dataVersion) ? fields.dataVersion : null,
        dataNotice: isNumber(fields.dataNotice) ? fields.dataNotice : null,
      }
    }),
  }
}
