import { lettersOf } from '../words'

const LOST_LETTER = '\ufffd'
const MAX_LOST_LETTERS = 6

/**
 * The entries whose key the cell spells. A file saved in a Windows encoding loses its accented
 * letters and curly marks when read as UTF-8, so each lost one stands for any letter or none.
 */
export function lookUp<T>(cell: string, byLetters: ReadonlyMap<string, T>): T[] {
  const parts = cell.split(LOST_LETTER)
  if (parts.length === 1) {
    const entry = byLetters.get(lettersOf(cell))
    return entry === undefined ? [] : [entry]
  }
  if (parts.length > MAX_LOST_LETTERS + 1) return []
  const pattern = new RegExp(`^${parts.map(lettersOf).join('(?:oe|[a-z])?')}$`)
  const entries: T[] = []
  byLetters.forEach((entry, letters) => pattern.test(letters) && entries.push(entry))
  return [...new Set(entries)]
}
