import type { NavigatorScreenParams } from '@react-navigation/native'

import type { Opponent } from './game'
import type { Slots } from './player'

/** The screens that each hold a query of their own. */
export type QueryScope = 'creatures' | 'finder' | 'picker'

// Parameters that a link can carry are plain strings: the screen checks them.
export type TabRoutes = {
  Creatures: { q?: string } | undefined
  Finder: { type?: string; stage?: string } | undefined
  Teams: undefined
  Stages: undefined
  More: undefined
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  AdvancedSearch: { scope: QueryScope }
  SavedSearches: { scope: QueryScope }
  SearchHelp: { scope: QueryScope }
  SkillPicker: undefined
  OpponentPicker: { mode: 'type' | 'stage' }
  CreatureDetail: { id: string }
  Skills: undefined
  SkillDetail: { id: string }
  StageDetail: { id: string }
  TeamEditor: { teamId?: string; opponent?: Opponent; slots?: Slots } | undefined
  SlotPicker: { slot: number; slots: Slots; opponent: Opponent | null }
  NotFound: undefined
}
