import { wordsOf } from '../../lib/words'
import type { Language } from '../../types/language'
import { COST, createFit, MIN_PIECE_LETTERS, MIN_SLIP_LETTERS } from './fit'
import { compileName, type Name, type NameParts } from './name'
import { createOpenings } from './openings'
import { createShortlist } from './shortlist'

/** Matching rows, best fit first, with the cost of each fit. */
export interface Matches {
  rows: number[]
  costs: number[]
}

export interface Matcher<T> {
  items: readonly T[]
  match: (text: string, language: Language) => Matches
  /** The matching items, best first. */
  find: (text: string, language: Language) => T[]
}

const WORST_COST = 48
/** A match this much worse than the best one is noise. */
const COST_SPREAD = 14
const OTHER_LANGUAGE_COST = 6
const AMBIGUOUS_MARKS = /[+!?]/g

/** Keeps each row's best fit. The names come in tie order, so filing them by cost sorts them. */
function rank(names: readonly Name[], fits: readonly number[], language: Language): Matches {
  const rowsAt: (number[] | undefined)[] = []
  let best = Infinity
  for (let at = 0, end = names.length; at < end;) {
    const { row } = names[at]!
    let rowCost = Infinity
    for (let name = names[at]; name?.row === row; name = names[++at]) {
      let cost = fits[at]!
      // A whole name in the other language still beats a part of one in the player's.
      if (name.language && name.language !== language) cost += cost ? OTHER_LANGUAGE_COST : 1
      if (name.secondary) cost++
      if (cost < rowCost) rowCost = cost
    }
    if (rowCost < best) best = rowCost
    if (rowCost <= best + COST_SPREAD && rowCost !== Infinity) (rowsAt[rowCost] ??= []).push(row)
  }

  let rows: number[] = []
  const costs: number[] = []
  for (let cost = best; cost <= best + COST_SPREAD && cost < rowsAt.length; cost++) {
    const tier = rowsAt[cost]
    if (!tier) continue
    rows = rows.concat(tier)
    costs.length = rows.length
    costs.fill(cost, -tier.length)
  }
  return { rows, costs }
}

/** `tieOrder` lists the rows in the order that equal fits take. */
export function createMatcher<T>(
  items: readonly T[],
  namesOf: (item: T) => NameParts[],
  tieOrder: readonly number[] = [...items.keys()],
): Matcher<T> {
  const names = tieOrder.flatMap((row) =>
    namesOf(items[row]!).map((parts) => compileName(parts, row)),
  )
  const openings = createOpenings(names)
  const shortlist = createShortlist(names)

  function score(
    typed: string[],
    places: number[],
    slips: boolean,
    language: Language,
    ceiling = WORST_COST,
  ): Matches {
    const fit = createFit(typed, slips)
    const candidates = places.map((place) => names[place]!)
    const fits = candidates.map((name) => {
      const cost = fit(name, ceiling)
      ceiling = Math.min(ceiling, cost + COST_SPREAD + OTHER_LANGUAGE_COST + 2)
      return cost
    })
    return rank(candidates, fits, language)
  }

  function matchWords(typed: string[], language: Language): Matches {
    const letters = typed.join('')
    if (!letters) return { rows: [], costs: [] }
    const opening =
      typed.length === 1 && letters.length < MIN_PIECE_LETTERS && openings.get(letters)
    if (opening) return rank(opening.names, opening.fits, language)

    const matches = score(typed, shortlist.strict(letters), false, language)
    const best = matches.costs[0] ?? Infinity
    if (best <= COST.slip || letters.length < MIN_SLIP_LETTERS) return matches
    const slipped = score(
      typed,
      shortlist.loose(letters),
      true,
      language,
      Math.min(best + COST.wordsLeft, WORST_COST),
    )
    return (slipped.costs[0] ?? Infinity) < best ? slipped : matches
  }

  function match(text: string, language: Language): Matches {
    const matches = matchWords(wordsOf(text), language)
    if (matches.rows.length > 0) return matches
    // The mark is a word in "Unown !" and punctuation in "Pikachu!".
    const unmarked = text.replace(AMBIGUOUS_MARKS, ' ')
    return unmarked === text ? matches : matchWords(wordsOf(unmarked), language)
  }

  return {
    items,
    match,
    find: (text, language) => match(text, language).rows.map((row) => items[row]!),
  }
}
