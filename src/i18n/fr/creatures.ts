import type { creatures as english } from '../en/creatures'

export const creatures: typeof english = {}
