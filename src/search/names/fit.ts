import type { Name } from './name'
import { countSlips, isSkeleton } from './slips'

/** What each liberty costs. A name typed in full costs 0. */
export const COST = {
  // How a piece of the typed letters stands for one word of the name.
  beginning: 4,
  initial: 6,
  hint: 5,
  ending: 9,
  clipped: 13,
  middle: 14,
  slip: 14,
  skeleton: 28,
  slipInBeginning: 30,
  // How the pieces lie in the typed words.
  runTogether: 2,
  splitWord: 2,
  splitPiece: 10,
  // What the typed letters leave out.
  wordsLeft: 3,
  coreLeft: 10,
} as const

export const MIN_SLIP_LETTERS = 4
const TWO_SLIP_LETTERS = 8
export const MIN_PIECE_LETTERS = 3
const MAX_CLIPPED_HEAD_LETTERS = 2

/** The cost of the words that the typed letters leave out. `used` is a bit mask over the words. */
export function leftoverCost(name: Name, used: number): number {
  const cost = (used & name.ownMask) === name.ownMask ? 0 : COST.wordsLeft
  if (used & name.coreMask) return cost
  return used > name.ownMask ? Infinity : cost + COST.coreLeft
}

/**
 * Scores names against the typed words: the cheapest way to cut the typed letters into pieces that
 * each stand for a different word of the name, in any order. Infinity when none costs less than
 * `ceiling`.
 */
export function createFit(
  typed: readonly string[],
  allowSlips: boolean,
): (name: Name, ceiling: number) => number {
  const letters = typed.join('')
  const total = letters.length
  // For each letter, where the typed word that holds it ends.
  const wordEnds: number[] = []
  for (const word of typed) {
    for (let at = wordEnds.length, end = at + word.length; at < end; at++) wordEnds[at] = end
  }

  let name: Name
  let best: number

  function sharedLength(at: number, word: string, from: number): number {
    let size = 0
    while (at + size < total && letters[at + size] === word[from + size]) size++
    return size
  }

  function take(at: number, size: number, used: number, cost: number, isWholeWord: boolean): void {
    const end = at + size
    if (end > wordEnds[at]!) cost += isWholeWord ? COST.splitWord : COST.splitPiece
    if (end === total) cost += leftoverCost(name, used)
    else if (end !== wordEnds[end - 1]) cost += COST.runTogether
    if (cost >= best) return
    if (end === total) best = cost
    else cover(end, used, cost)
  }

  /** `zard` and `riza` or, after a `head` of the word's first letters, `ttar`. */
  function takeInside(word: string, head: number, at: number, used: number, cost: number): void {
    const start = at + head
    if (start + MIN_PIECE_LETTERS > wordEnds[at]!) return
    const from = word.indexOf(letters.slice(start, start + MIN_PIECE_LETTERS), head + 1)
    if (from < 0) return
    const size = sharedLength(start, word, from)
    if (from + size === word.length) {
      take(at, head + size, used, cost + (head ? COST.clipped : COST.ending), false)
    } else if (head === 0) {
      take(at, size, used, cost + COST.middle, false)
    }
  }

  /** The whole word, `char` or `c`. */
  function takeBeginning(word: string, at: number, used: number, cost: number): void {
    const shared = sharedLength(at, word, 0)
    for (let size = shared; size > 0; size--) {
      const whole = size === word.length
      const price = whole ? 0 : size < MIN_PIECE_LETTERS ? COST.initial : COST.beginning
      if (cost + price >= best) return
      // Stopping short only helps when the next letter opens another word.
      if (size === shared || name.initials.includes(letters[at + size]!))
        take(at, size, used, cost + price, whole)
    }
    if (at + shared >= wordEnds[at]! || cost + COST.clipped >= best) return
    for (let head = 1; head <= shared && head <= MAX_CLIPPED_HEAD_LETTERS; head++) {
      takeInside(word, head, at, used, cost)
    }
  }

  function takeHint(word: string, at: number, used: number, cost: number): void {
    const shared = sharedLength(at, word, 0)
    if (shared === word.length) take(at, shared, used, cost + COST.hint, false)
    else if (shared > 1 && at + shared === wordEnds[at])
      take(at, shared, used, cost + COST.hint + COST.initial, false)
  }

  /** `pikahcu`, `pkch` and `garhco`: always the rest of a typed word, and never a number. */
  function takeSlipped(word: string, at: number, used: number, cost: number): void {
    const size = wordEnds[at]! - at
    if (size < MIN_SLIP_LETTERS || size > word.length + 2 || word[0]! <= '9') return
    const opensRight = word[0] === letters[at]
    // Four letters with the wrong first one are another word: "male" and "kale".
    if (!opensRight && Math.min(size, word.length) <= MIN_SLIP_LETTERS) return

    const piece = letters.slice(at, at + size)
    let price =
      COST.slip * countSlips(piece, word, opensRight && size >= TWO_SLIP_LETTERS ? 2 : 1, true)
    if (price === Infinity && opensRight && size < word.length && cost + COST.skeleton < best) {
      if (isSkeleton(piece, word)) price = COST.skeleton
      else if (size > MIN_SLIP_LETTERS)
        price = COST.slipInBeginning * countSlips(piece, word, 1, false)
    }
    take(at, size, used, cost + price, false)
  }

  function cover(at: number, used: number, cost: number): void {
    const { words, initials, ownMask } = name
    const letter = letters[at]!
    for (
      let place = initials.indexOf(letter);
      place >= 0;
      place = initials.indexOf(letter, place + 1)
    ) {
      const bit = 1 << place
      if (used & bit) continue
      if (bit & ownMask) takeBeginning(words[place]!, at, used | bit, cost)
      else takeHint(words[place]!, at, used | bit, cost)
    }
    if (at + MIN_PIECE_LETTERS > wordEnds[at]!) return
    for (let place = 0, bit = 1; bit & ownMask && cost + COST.ending < best; place++, bit <<= 1) {
      if (used & bit) continue
      takeInside(words[place]!, 0, at, used | bit, cost)
      if (allowSlips) takeSlipped(words[place]!, at, used | bit, cost)
    }
  }

  return (candidate, ceiling) => {
    name = candidate
    best = ceiling
    cover(0, 0, 0)
    return best < ceiling ? best : Infinity
  }
}
