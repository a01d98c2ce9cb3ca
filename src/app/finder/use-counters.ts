import { useMemo } from 'react'

import { useFinderLimits } from '../../features/finder/use-finder-limits'
import { useInput, useSearchContext, type LiveSearch } from '../../features/queries/use-search'
import { counterGroups, type CounterGroup } from '../../lib/counters'
import { editInput, readInput } from '../../search/input'
import type { Term } from '../../search/query'
import { search } from '../../search/search'
import { getRosterSources } from '../../search/subject'
import type { TypeId } from '../../types/game'
import { DEFAULT_SORT } from '../../types/player'

export interface CounterSearch extends LiveSearch {
  groups: CounterGroup[]
  within: Term[]
}

/** The Finder's query picks the creatures. Their order is the Finder's own, whatever `sort:` says. */
export function useCounters(foe: TypeId): CounterSearch {
  const [refined, setInput] = useInput('finder')
  const context = useSearchContext(['caught', ...getRosterSources(readInput(refined).query)])
  const within = useFinderLimits()
  return useMemo(() => {
    const input = editInput(refined, (query) => ({ ...query, sort: null }))
    const result = search(input, { ...context, within }, { sort: DEFAULT_SORT, byFit: false })
    return {
      ...result,
      input,
      setInput,
      within,
      groups: counterGroups(result.creatures, context.roster.caught, foe),
    }
  }, [context, foe, refined, setInput, within])
}
