import { EMPTY_INPUT } from '../input'
import { search } from '../search'
import { EMPTY_ROSTER } from '../subject'

export const CONTEXT = { roster: EMPTY_ROSTER, language: 'en' }

export const typed = (text) => ({ ...EMPTY_INPUT, text })

export const run = (text, context = CONTEXT, ordering = undefined) =>
  search(typed(text), context, ordering)

export const ids = (...args) => run(...args).creatures.map((creature) => creature.id)

export function contextWith({ caught = [], favourites = [] }) {
  return {
    language: 'en',
    roster: {
      caught: new Map(
        caught.map((record) => [record.creatureId, { level: 1, skillLevel: 1, ...record }]),
      ),
      favourites: new Map(favourites.map((creatureId) => [creatureId, { creatureId }])),
    },
  }
}
