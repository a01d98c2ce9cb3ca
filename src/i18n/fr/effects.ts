import type { effects as english } from '../en/effects'

export const effects: typeof english = {}
