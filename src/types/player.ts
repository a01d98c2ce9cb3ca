import type { TypeId } from './game'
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

export interface Settings {
  language: Language
  listSort: ListSort
}
