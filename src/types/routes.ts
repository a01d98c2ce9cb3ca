import type { NavigatorScreenParams } from '@react-navigation/native'
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { Opponent } from './game'
import type { Slots } from './player'

/** The screens that each hold a query of their own. */
export type QueryScope = 'creatures' | 'finder' | 'picker'

// Parameters that a link can carry are plain strings: the screen checks them.

export type OpponentParams = { type?: string; stage?: string }

export type TabRoutes = {
  Creatures: { q?: string } | undefined
  Finder: OpponentParams | undefined
  Teams: undefined
  Stages: undefined
  More: undefined
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  AdvancedSearch: undefined
  SavedSearches: { scope: QueryScope }
  SearchHelp: { scope: QueryScope }
  SkillPicker: undefined
  /** `counts`: how many creatures each type would give. */
  OpponentPicker: { stagesOnly?: boolean; counts?: Record<string, number> }
  CreatureDetail: { id: string }
  Skills: undefined
  SkillDetail: { id: string }
  StageDetail: { id: string }
  /** `id` edits a saved team. Otherwise `members`, ids joined by commas, fills a new one. */
  TeamEditor: (OpponentParams & { id?: string; members?: string }) | undefined
  SlotPicker: { slot: number; slots: Slots; opponent: Opponent | null }
  NotFound: undefined
}

export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>
export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>
