/**
 * How many wrong, missing, extra or swapped letters turn `typed` into `word`, or into a beginning
 * of it when `whole` is false. Infinity past `budget`.
 */
export function countSlips(
  typed: string,
  word: string,
  budget: number,
  whole: boolean,
  at = 0,
  from = 0,
): number {
  const surplus = typed.length - at - (word.length - from)
  if (surplus > budget || (whole && -surplus > budget)) return Infinity
  for (; at < typed.length && typed[at] === word[from]; at++) from++
  if (at === typed.length && (!whole || from === word.length)) return 0
  if (budget === 0) return Infinity

  const step = typed[at] === word[from + 1] && typed[at + 1] === word[from] ? 2 : 1
  return (
    1 +
    Math.min(
      countSlips(typed, word, budget - 1, whole, at + step, from + step),
      countSlips(typed, word, budget - 1, whole, at + 1, from),
      countSlips(typed, word, budget - 1, whole, at, from + 1),
    )
  )
}

/** Whether `typed` is the word's first letter and then some of the others, in order. */
export function isSkeleton(typed: string, word: string): boolean {
  let found = typed[0] === word[0] ? 0 : -1
  for (let at = 1; at < typed.length && found >= 0; at++)
    found = word.indexOf(typed[at]!, found + 1)
  return found >= 0
}
