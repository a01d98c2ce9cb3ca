import orderBy from 'lodash/orderBy'

import type { Team } from '../../types/player'
import { useDocument } from '../stores/context'

const ordered = new WeakMap<ReadonlyMap<string, Team>, Team[]>()

function lastEditedFirst(records: ReadonlyMap<string, Team>): Team[] {
  const teams = ordered.get(records) ?? orderBy([...records.values()], ['updatedAt', 'id'], 'desc')
  ordered.set(records, teams)
  return teams
}

/** Sorted once for each change, however many screens show them. */
export function useTeams(): Team[] {
  return useDocument('teams', lastEditedFirst)
}
