import { COST, leftoverCost, MIN_PIECE_LETTERS } from './fit'
import type { Name } from './name'

export interface Opening {
  names: Name[]
  fits: number[]
}

/** Names by the first one or two letters of each word: too many to score on every keystroke. */
export function createOpenings(names: readonly Name[]): ReadonlyMap<string, Opening> {
  const openings = new Map<string, Opening>()
  for (const name of names) {
    for (let place = 0; (1 << place) & name.ownMask; place++) {
      const word = name.words[place]!
      const leftover = leftoverCost(name, 1 << place)
      for (let size = 1; size < MIN_PIECE_LETTERS && size <= word.length; size++) {
        const letters = word.slice(0, size)
        let opening = openings.get(letters)
        if (!opening) openings.set(letters, (opening = { names: [], fits: [] }))
        opening.names.push(name)
        opening.fits.push(leftover + (size < word.length ? COST.initial : 0))
      }
    }
  }
  return openings
}
