import { withEntry } from '../../lib/maps'
import { inputToText, type SearchInput } from '../../search/input'
import { MAX_QUERY_CHARACTERS } from '../../search/syntax/problems'
import type { SavedSearch } from '../../types/player'
import type { Feedback } from '../feedback/store'
import type { DocumentStores } from '../stores/documents'
import { removeWithUndo } from '../stores/remove-with-undo'

const RECENT_SEARCH_COUNT = 10

export interface SearchHistory {
  remember: (input: SearchInput) => void
  forgetRecent: () => void
  /** Creates the search, or replaces the one with its id. */
  save: (search: SavedSearch) => void
  remove: (search: SavedSearch) => void
}

/** The form can build a query that is too long to be read back. */
export function canKeep(query: string): boolean {
  return query.length > 0 && query.length <= MAX_QUERY_CHARACTERS
}

export function createSearchHistory(
  { recentSearches, savedSearches }: DocumentStores,
  feedback: Feedback,
): SearchHistory {
  return {
    remember(input) {
      const query = inputToText(input)
      if (!canKeep(query)) return
      recentSearches.update((recent) =>
        recent[0] === query
          ? recent
          : [...new Set([query, ...recent])].slice(0, RECENT_SEARCH_COUNT),
      )
    },
    forgetRecent: () => recentSearches.update(() => []),
    save: (search) => savedSearches.update((records) => withEntry(records, search.id, search)),
    remove: (search) =>
      removeWithUndo(savedSearches, search, feedback, (t) => t.common.deleted(search.name)),
  }
}
