import { memo } from 'react'

import { teamsAgainst } from '../../lib/team'
import type { Opponent } from '../../types/game'
import { TeamLinks } from './TeamLinks'
import { useTeams } from './use-teams'

/** The saved teams for `opponent`. It subscribes itself, so a save does not re-render its parent. */
export const OpponentTeams = memo(function OpponentTeams({ opponent }: { opponent: Opponent }) {
  const teams = useTeams()
  return <TeamLinks teams={teamsAgainst(teams, opponent)} />
})
