import { useMemo } from 'react'

import { multiplierOf } from '../../data/type-chart'
import { choice } from '../../search/edit'
import type { Term } from '../../search/query'
import { TYPE_IDS } from '../../types/game'
import { useDocument } from '../stores/context'

/** What the Finder leaves out by itself, as terms, so that every count under Refine is the Finder's own. */
export function useFinderLimits(): Term[] {
  const foe = useDocument('memory', ({ finderOpponent }) => finderOpponent?.type)
  const onlyCaught = useDocument('memory', ({ finderOnlyCaught }) => finderOnlyCaught)
  return useMemo(() => {
    const unresisted = choice(
      'type',
      ...TYPE_IDS.filter((type) => !foe || multiplierOf(type, foe) >= 1),
    )
    return onlyCaught ? [unresisted, choice('is', 'caught')] : [unresisted]
  }, [foe, onlyCaught])
}
