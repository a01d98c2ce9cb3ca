import { createStore, type StoreApi } from 'zustand/vanilla'

import { EMPTY_INPUT, type SearchInput } from '../../search/input'
import type { QueryScope } from '../../types/routes'

/** `draft` is the copy that the Advanced search form edits until Apply. */
export type InputName = QueryScope | 'draft'

export interface QueriesState extends Record<InputName, SearchInput> {
  /** The screen that the draft belongs to. */
  draftScope: QueryScope
  /** The Creatures list ranks names by fit until a column is tapped, and again with new text. */
  byFit: boolean
  setInput: (name: InputName, input: SearchInput) => void
}

export function createQueries(): StoreApi<QueriesState> {
  return createStore<QueriesState>((set) => ({
    creatures: EMPTY_INPUT,
    finder: EMPTY_INPUT,
    picker: EMPTY_INPUT,
    draft: EMPTY_INPUT,
    draftScope: 'creatures',
    byFit: true,
    setInput: (name, input) =>
      set(({ byFit, creatures }) => ({
        [name]: input,
        byFit: byFit || (name === 'creatures' && input.text !== creatures.text),
      })),
  }))
}
