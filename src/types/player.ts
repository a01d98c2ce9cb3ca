import type { Opponent, TypeId } from './game'
import type { Language } from './language'

export interface Favourite {
  creatureId: string
  addedAt: string
}

export interface Caught {
  creatureId: string
  level: number
  skillLevel: number
  /** The Skill Swapper skill in use; absent while the creature keeps its own. */
  swappedSkillId?: string
  caughtAt: string
}

/** The player's marks, by creature id. A change makes a new map. */
export interface Roster {
  favourites: ReadonlyMap<string, Favourite>
  caught: ReadonlyMap<string, Caught>
}

export type Slots = [string | null, string | null, string | null, string | null]

export interface Team {
  id: string
  name: string
  opponentType: TypeId | null
  stageId: string | null
  slots: Slots
  note: string
  createdAt: string
  updatedAt: string
}

export const SORT_COLUMNS = ['no', 'name', 'type', 'atk', 'skill', 'favourite', 'caught'] as const
export type SortColumn = (typeof SORT_COLUMNS)[number]

export interface ListSort {
  column: SortColumn
  desc: boolean
}

export const DEFAULT_SORT: ListSort = { column: 'no', desc: false }

export interface Settings {
  language: Language
  listSort: ListSort
}

export interface SavedSearch {
  id: string
  name: string
  /** In the search syntax. */
  query: string
  createdAt: string
}

/** Everything that an export holds. */
export interface PlayerData extends Roster {
  teams: ReadonlyMap<string, Team>
  savedSearches: ReadonlyMap<string, SavedSearch>
  /** Newest first. */
  recentSearches: readonly string[]
  settings: Settings
}

/** What this installation remembers for itself. */
export interface AppMemory {
  finderOpponent: Opponent | null
  finderOnlyCaught: boolean
  consentInviteDismissed: boolean
  dataVersion: string | null
  /** While the notice of a data update is due: how many records it cost. */
  dataNotice: number | null
}
