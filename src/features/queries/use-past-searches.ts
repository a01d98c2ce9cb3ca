import orderBy from 'lodash/orderBy'
import { useMemo } from 'react'

import type { SavedSearch } from '../../types/player'
import { useDocument, whole } from '../stores/context'

/** Both newest first. */
export function usePastSearches(): { saved: SavedSearch[]; recent: readonly string[] } {
  const records = useDocument('savedSearches', whole)
  const saved = useMemo(
    () => orderBy([...records.values()], ['createdAt', 'id'], 'desc'),
    [records],
  )
  return { saved, recent: useDocument('recentSearches', whole) }
}
