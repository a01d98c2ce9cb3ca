import { useMemo } from 'react'
import { useStore } from 'zustand'

import type { ChipProps } from '../../components/molecules/Chip/Chip'
import { useFinderLimits } from '../../features/finder/use-finder-limits'
import { useInput, useSearchContext } from '../../features/queries/use-search'
import { useStores } from '../../features/stores/context'
import { picksOf, toggleFilterValue } from '../../search/edit'
import { engine, type SearchContext } from '../../search/engine'
import { CHOICE_FILTERS, type ChoiceKey } from '../../search/filters/table'
import type { Query } from '../../search/query'
import { parse } from '../../search/syntax/parse'
import type { QueryScope } from '../../types/routes'

type OptionChip = Omit<ChipProps, 'label'>

export interface Draft {
  scope: QueryScope
  query: Query
  /** Takes in the words left in the box and the screen's own limits. */
  context: SearchContext
  total: number
  setQuery: (query: Query) => void
  /** The chips of a filter's options. */
  optionChips: (key: ChoiceKey) => (value: string) => OptionChip
  /** The chip that turns the draft into `next`. */
  chipTo: (next: Query, selected: boolean) => OptionChip
}

/** The query that the form edits. An option that is off shows the total that tapping it would give. */
export function useDraft(): Draft {
  const scope = useStore(useStores().queries, ({ draftScope }) => draftScope)
  const [{ settled: query, text }, setInput] = useInput('draft')
  const base = useSearchContext()
  const finderLimits = useFinderLimits()

  return useMemo(() => {
    const context = {
      ...base,
      within: [...parse(text).query.terms, ...(scope === 'finder' ? finderLimits : [])],
    }
    const total = engine.count(query, context)
    const setQuery = (settled: Query): void => setInput({ settled, text })
    const chip = (selected: boolean, count: number, next: () => Query): OptionChip => ({
      role: 'checkbox',
      selected,
      detail: selected ? undefined : count,
      endIcon: selected ? 'check' : undefined,
      faded: count === 0,
      onPress: () => setQuery(next()),
    })

    return {
      scope,
      query,
      context,
      total,
      setQuery,
      chipTo: (next, selected) => chip(selected, engine.count(next, context), () => next),
      optionChips(key) {
        const picks = picksOf(query, key)
        const countOf = engine.countPicks(query, context, key)
        const floor = CHOICE_FILTERS[key].picks === 'any' && picks.length > 0 ? total : 0
        return (value) => ({
          ...chip(picks.includes(value), countOf(value), () =>
            toggleFilterValue(query, key, value),
          ),
          faded: countOf(value) === floor,
        })
      },
    }
  }, [base, finderLimits, query, scope, setInput, text])
}
