// The names that players give to teams and saved searches.

export const MAX_NAME_CHARACTERS = 40

/** Counts code points, so that an emoji is one character and not two. */
export function characterCount(text: string): number {
  return Array.from(text).length
}

/** Shortens the name until it fits with its suffix. */
export function fitName(name: string, suffix = ''): string {
  const room = MAX_NAME_CHARACTERS - characterCount(suffix)
  return Array.from(name).slice(0, room).join('').trimEnd() + suffix
}
