import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Opponent } from '../../types/game'

/** Where a picker screen sends its answer. Route parameters cannot carry a function. */
export interface PickingState {
  onOpponent?: (opponent: Opponent) => void
  onCreature?: (creatureId: string) => void
}

export function createPicking(): StoreApi<PickingState> {
  return createStore<PickingState>(() => ({}))
}
