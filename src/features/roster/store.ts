import type { CatchRow } from '../../lib/csv/catches'
import { MIN_LEVEL } from '../../lib/levels'
import { withEntry } from '../../lib/maps'
import { nameIn } from '../../lib/names'
import type { Creature } from '../../types/creature'
import type { Caught } from '../../types/player'
import type { Feedback } from '../feedback/store'
import type { DocumentStores } from '../stores/documents'

export interface RosterActions {
  setFavourite: (creature: Creature, favourite: boolean) => void
  /** Unmarking asks first, since it deletes the levels. */
  setCaught: (creature: Creature, caught: boolean) => Promise<void>
  editCatch: (
    creature: Creature,
    change: Partial<Pick<Caught, 'level' | 'skillLevel' | 'swappedSkillId'>>,
  ) => void
  /** Returns the function that undoes it. */
  importCatches: (rows: CatchRow[]) => () => void
}

function newCatch(creatureId: string, caughtAt: string): Caught {
  return { creatureId, level: MIN_LEVEL, skillLevel: MIN_LEVEL, caughtAt }
}

// A change can be applied again on top of records that load late, so none replaces what it finds.
export function createRoster(
  { favourites, caught, settings }: DocumentStores,
  feedback: Feedback,
): RosterActions {
  return {
    setFavourite({ id }, favourite) {
      const record = { creatureId: id, addedAt: new Date().toISOString() }
      favourites.update((records) =>
        withEntry(records, id, favourite ? (records.get(id) ?? record) : undefined),
      )
    },

    async setCaught(creature, isCaught) {
      const { id } = creature
      const record = newCatch(id, new Date().toISOString())
      const name = nameIn(creature, settings.getState().language)
      if (!isCaught && !(await feedback.getState().ask((t) => t.creatures.unmark(name)))) return
      caught.update((records) =>
        withEntry(records, id, isCaught ? (records.get(id) ?? record) : undefined),
      )
    },

    editCatch({ id }, change) {
      caught.update((records) => {
        const record = records.get(id)
        return withEntry(records, id, record && { ...record, ...change })
      })
    },

    importCatches(rows) {
      const caughtAt = new Date().toISOString()
      let before = caught.getState()
      caught.update((records) => {
        before = records
        const next = new Map(records)
        for (const { creatureId, level, skillLevel } of rows) {
          const known = records.get(creatureId) ?? newCatch(creatureId, caughtAt)
          next.set(creatureId, {
            ...known,
            level: level ?? known.level,
            skillLevel: skillLevel ?? known.skillLevel,
          })
        }
        return next
      })
      return () =>
        caught.update((records) => {
          const next = new Map(records)
          for (const { creatureId } of rows) {
            const earlier = before.get(creatureId)
            if (earlier) next.set(creatureId, earlier)
            else next.delete(creatureId)
          }
          return next
        })
    },
  }
}
