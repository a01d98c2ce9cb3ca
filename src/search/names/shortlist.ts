import { addAll, emptySet, pushRows, type Bitset } from '../bitset'
import type { Name } from './name'

/** Picks out, 32 names at a time, the few that are worth scoring. Gives places in `names`. */
export interface Shortlist {
  /** Names in which each letter starts a word, follows the one before it, or opens a run of three. */
  strict: (letters: string) => number[]
  /** Names that the opening letters could belong to and that lack at most one of the letters. */
  loose: (letters: string) => number[]
}

function pairAt(text: string, at: number): number {
  return (text.charCodeAt(at) << 14) ^ text.charCodeAt(at + 1)
}

function placesByWord(names: readonly Name[], own: boolean): Map<string, number[]> {
  const byWord = new Map<string, number[]>()
  names.forEach(({ words, ownMask }, place) => {
    for (let at = 0; at < words.length; at++) {
      if (own !== ((ownMask & (1 << at)) !== 0)) continue
      const places = byWord.get(words[at]!)
      if (places) places.push(place)
      else byWord.set(words[at]!, [place])
    }
  })
  return byWord
}

export function createShortlist(names: readonly Name[]): Shortlist {
  const none = emptySet(names.length)
  const blocks = none.length
  const byInitial = new Map<number, Bitset>()
  const byLetter = new Map<number, Bitset>()
  const byPair = new Map<number, Bitset>()

  function file(sets: Map<number, Bitset>, key: number, places: number[]): void {
    let set = sets.get(key)
    if (!set) sets.set(key, (set = none.slice()))
    addAll(set, places)
  }

  // A hint is never typed as an initial or with a slip, so only its pairs are filed,
  // unless it is too short to make a run of three.
  for (const own of [true, false]) {
    placesByWord(names, own).forEach((places, word) => {
      if (own || word.length < 3) file(byInitial, word.charCodeAt(0), places)
      for (let at = 0; at < word.length; at++) {
        if (own || at === 0) file(byLetter, word.charCodeAt(at), places)
        if (at > 0) file(byPair, pairAt(word, at - 1), places)
      }
    })
  }

  const initial = (letters: string, at: number): Bitset =>
    byInitial.get(letters.charCodeAt(at)) ?? none
  const pair = (letters: string, at: number): Bitset => byPair.get(pairAt(letters, at)) ?? none

  return {
    strict(letters) {
      const size = letters.length
      const initials: Bitset[] = []
      // `pairs[at]` ends on letter `at`.
      const pairs = [none]
      for (let at = 0; at < size; at++) {
        initials[at] = initial(letters, at)
        pairs[at + 1] = pair(letters, at)
      }
      pairs.push(none)

      const places: number[] = []
      const first = initials[0]!
      const firstPair = pairs[1]!
      const secondPair = pairs[2]!
      for (let block = 0; block < blocks; block++) {
        let bits = first[block]! | (firstPair[block]! & secondPair[block]!)
        for (let at = size - 1; bits !== 0 && at > 0; at--) {
          bits &=
            initials[at]![block]! |
            pairs[at]![block]! |
            (pairs[at + 1]![block]! & pairs[at + 2]![block]!)
        }
        if (bits !== 0) pushRows(places, block, bits)
      }
      return places
    },

    loose(letters) {
      const holders = [...new Set(letters)].map(
        (letter) => byLetter.get(letter.charCodeAt(0)) ?? none,
      )
      const [first, swapped] = [initial(letters, 0), pair(letters[1]! + letters[0]!, 0)]
      const [secondPair, thirdPair] = [pair(letters, 1), pair(letters, 2)]

      const places: number[] = []
      for (let block = 0; block < blocks; block++) {
        let lackNone = first[block]! | ((swapped[block]! | secondPair[block]!) & thirdPair[block]!)
        let lackOne = lackNone
        for (let at = 0; lackOne !== 0 && at < holders.length; at++) {
          const bits = holders[at]![block]!
          lackOne = (lackOne & bits) | lackNone
          lackNone &= bits
        }
        if (lackOne !== 0) pushRows(places, block, lackOne)
      }
      return places
    },
  }
}
