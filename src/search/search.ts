import maxBy from 'lodash/maxBy'

import { narrowingChips, type Chip } from './chips'
import { engine, type Found, type Ordering, type SearchContext } from './engine'
import { readInput, type SearchInput } from './input'
import type { Query } from './query'
import { getRosterSources } from './subject'
import { isPastLimit, type Problem } from './syntax/problems'

export interface SearchResult extends Found {
  query: Query
  problems: Problem[]
  /** How many more creatures `with:swaps` would give. */
  swapGain: number
}

/** What every screen and the shell call. */
export function search(
  input: SearchInput,
  context: SearchContext,
  ordering?: Ordering,
): SearchResult {
  const { query, problems } = readInput(input)
  if (problems.some(isPastLimit))
    return { creatures: [], sortedBy: null, query, problems, swapGain: 0 }

  const { creatures, sortedBy } = engine.find(query, context, ordering)
  const swapsMatter = !query.withSwaps && getRosterSources(query).includes('skills')
  const withSwaps = swapsMatter ? engine.count({ ...query, withSwaps: true }, context) : 0
  return {
    creatures,
    sortedBy,
    query,
    problems,
    swapGain: Math.max(0, withSwaps - creatures.length),
  }
}

export function countResults(input: SearchInput, context: SearchContext): number {
  return engine.count(readInput(input).query, context)
}

/** For an empty result: the chip, or the box's text, whose removal gives the most creatures. */
export function bestRemoval(
  input: SearchInput,
  context: SearchContext,
): (Chip & { count: number }) | undefined {
  const removals = narrowingChips(input, context.language).map((chip) => ({
    ...chip,
    count: countResults(chip.without, context),
  }))
  return maxBy(
    removals.filter(({ count }) => count > 0),
    ({ count }) => count,
  )
}
