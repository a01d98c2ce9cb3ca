import clamp from 'lodash/clamp'

export const MIN_LEVEL = 1
export const HIGHEST_LEVEL = 30
export const MAX_SKILL_LEVEL = 5

/** A whole level from 1 to `max`. */
export function clampLevel(value: number, max: number): number {
  return clamp(Math.floor(value), MIN_LEVEL, max)
}
