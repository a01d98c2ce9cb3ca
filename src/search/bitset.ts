/** A set of row numbers, 32 to a block. */
export type Bitset = Int32Array

export function emptySet(size: number): Bitset {
  return new Int32Array((size + 31) >> 5)
}

export function fullSet(size: number): Bitset {
  const set = emptySet(size).fill(-1)
  if (size & 31) set[set.length - 1] = ~(-1 << (size & 31))
  return set
}

// The loops below are the engine's hot paths. Phones have no JIT, so they make no call per row.

export function addAll(set: Bitset, rows: readonly number[]): Bitset {
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at]!
    set[row >> 5]! |= 1 << row
  }
  return set
}

/** The items at those of `rows` that are in the set, in the order of `rows`. */
export function pick<T>(set: Bitset, rows: readonly number[], items: readonly T[]): T[] {
  const picked: T[] = []
  for (let at = 0, end = rows.length; at < end; at++) {
    const row = rows[at]!
    if (set[row >> 5]! & (1 << row)) picked.push(items[row]!)
  }
  return picked
}

/** How many rows of the set hold each code. `codes` lists those of every row. */
export function tally(set: Bitset, codes: readonly number[][], codeCount: number): Int32Array {
  const counts = new Int32Array(codeCount)
  for (let block = 0; block < set.length; block++) {
    for (
      let bits = set[block]!, row = block * 32;
      bits !== 0;
      bits = (bits >> 1) & 0x7fffffff, row++
    ) {
      if ((bits & 1) === 0) continue
      const held = codes[row]!
      for (let at = 0; at < held.length; at++) counts[held[at]!]!++
    }
  }
  return counts
}

export function sizeOf(set: Bitset): number {
  let count = 0
  for (let block = 0; block < set.length; block++) {
    let bits = set[block]!
    bits -= (bits >>> 1) & 0x55555555
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333)
    count += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24
  }
  return count
}

/** Appends the rows of one block, in ascending order. */
export function pushRows(rows: number[], block: number, bits: number): void {
  for (let left = bits; left !== 0; left &= left - 1) {
    rows.push(block * 32 + 31 - Math.clz32(left & -left))
  }
}

export function intersect(target: Bitset, other: Bitset): Bitset {
  for (let block = 0; block < target.length; block++) target[block]! &= other[block]!
  return target
}

export function unite(target: Bitset, other: Bitset): Bitset {
  for (let block = 0; block < target.length; block++) target[block]! |= other[block]!
  return target
}

export function subtract(target: Bitset, other: Bitset): Bitset {
  for (let block = 0; block < target.length; block++) target[block]! &= ~other[block]!
  return target
}
