import { useCallback, useMemo } from 'react'
import { useStore } from 'zustand'

import { useLanguage } from '../../i18n/context'
import { SORT_RULES } from '../../search/creature-index'
import type { Ordering, SearchContext } from '../../search/engine'
import type { Source } from '../../search/filters/filter'
import { readInput, type SearchInput } from '../../search/input'
import { search, type SearchResult } from '../../search/search'
import { EMPTY_ROSTER, getRosterSources } from '../../search/subject'
import { useDocument, useStores } from '../stores/context'
import type { InputName } from './store'

const ALL_SOURCES: Source[] = ['caught', 'favourite']

export function useInput(name: InputName): [SearchInput, (input: SearchInput) => void] {
  const { queries } = useStores()
  const input = useStore(queries, (state) => state[name])
  return [input, useCallback((next) => queries.getState().setInput(name, next), [queries, name])]
}

/** Subscribes only to the parts of the roster in `reads`, so that a star does not run a search again. */
export function useSearchContext(reads: readonly Source[] = ALL_SOURCES): SearchContext {
  const language = useLanguage()
  const caught = useDocument('caught', (all) =>
    reads.some((source) => source !== 'favourite') ? all : EMPTY_ROSTER.caught,
  )
  const favourites = useDocument('favourites', (all) =>
    reads.includes('favourite') ? all : EMPTY_ROSTER.favourites,
  )
  return useMemo(
    () => ({ language, roster: { caught, favourites } }),
    [language, caught, favourites],
  )
}

export interface LiveSearch extends SearchResult {
  input: SearchInput
  setInput: (input: SearchInput) => void
}

export function useSearch(name: InputName, ordering?: Ordering): LiveSearch {
  const [input, setInput] = useInput(name)
  const reads = useMemo(() => {
    const { query } = readInput(input)
    const column = (query.sort ?? ordering?.sort)?.column
    return [...getRosterSources(query), ...((column && SORT_RULES[column].reads) ?? [])]
  }, [input, ordering])
  const context = useSearchContext(reads)
  return useMemo(
    () => ({ ...search(input, context, ordering), input, setInput }),
    [input, context, ordering, setInput],
  )
}
