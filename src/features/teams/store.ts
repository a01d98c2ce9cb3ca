import { withEntry } from '../../lib/maps'
import type { Team } from '../../types/player'
import type { Feedback } from '../feedback/store'
import type { DocumentStores } from '../stores/documents'
import { removeWithUndo } from '../stores/remove-with-undo'

export interface TeamActions {
  /** Creates the team, or replaces the one with its id. */
  save: (team: Omit<Team, 'createdAt' | 'updatedAt'>) => void
  remove: (team: Team) => void
}

export function createTeams({ teams }: DocumentStores, feedback: Feedback): TeamActions {
  return {
    save({ id, name, opponentType, stageId, slots, note }) {
      const updatedAt = new Date().toISOString()
      teams.update((records) => {
        const createdAt = records.get(id)?.createdAt ?? updatedAt
        return withEntry(records, id, {
          id,
          name: name.trim(),
          opponentType,
          stageId,
          slots,
          note,
          createdAt,
          updatedAt,
        })
      })
    },
    remove: (team) => removeWithUndo(teams, team, feedback, (t) => t.common.deleted(team.name)),
  }
}
