import { useState } from 'react'

import { Button } from '../../components/atoms/Button/Button'
import { Tag } from '../../components/atoms/Tag/Tag'
import { Text } from '../../components/atoms/Text/Text'
import { Row } from '../../components/molecules/Row/Row'
import { Sheet } from '../../components/organisms/Sheet/Sheet'
import { PowerRow } from '../../features/roster/PowerRow'
import { useOpen } from '../../features/routes/use-open'
import { useStores } from '../../features/stores/context'
import { TeamRow } from '../../features/teams/TeamRow'
import { useTeams } from '../../features/teams/use-teams'
import { useDictionary, useLanguage } from '../../i18n/context'
import { nameIn } from '../../lib/names'
import { EMPTY_SLOTS, membersOf, opponentOf, withSlot } from '../../lib/team'
import type { Creature } from '../../types/creature'
import type { Team } from '../../types/player'

const TEAMS_A_PAGE = 12

export function AddToTeamSheet({
  creature,
  onClose,
}: {
  creature: Creature
  onClose: () => void
}): React.JSX.Element {
  const t = useDictionary()
  const name = nameIn(creature, useLanguage())
  const open = useOpen()
  const stores = useStores()
  const teams = useTeams()
  const [shown, setShown] = useState(TEAMS_A_PAGE)
  const [fullTeam, setFullTeam] = useState<Team>()

  function place(team: Team, slot: number): void {
    stores.teams.save({ ...team, slots: withSlot(team.slots, slot, creature.id) })
    stores.feedback.getState().toast(
      (words) => words.teams.added(name, team.name),
      () => stores.teams.save(team),
    )
    onClose()
  }

  function choose(team: Team): void {
    if (team.slots.includes(creature.id)) {
      onClose()
      open.team(team)
    } else if (team.slots.includes(null)) place(team, team.slots.indexOf(null))
    else setFullTeam(team)
  }

  function startTeam(): void {
    onClose()
    open.newTeam(null, withSlot(EMPTY_SLOTS, 0, creature.id))
  }

  function tagOf({ slots }: Team): React.JSX.Element {
    if (slots.includes(creature.id)) return <Tag tone="good" label={t.teams.alreadyIn} />
    return <Tag label={`${membersOf(slots).length} / ${slots.length}`} />
  }

  return (
    <Sheet title={fullTeam ? t.teams.replaceMember : t.teams.addTo} onClose={onClose}>
      {fullTeam ? (
        <>
          <Text tone="quiet" className="px-3 pb-1">
            {t.teams.full(fullTeam.name, name)}
          </Text>
          {membersOf(fullTeam.slots).map((member, slot) => (
            <PowerRow
              key={member.id}
              creature={member}
              opponent={opponentOf(fullTeam)}
              onOpen={() => place(fullTeam, slot)}
            />
          ))}
          <Button look="plain" label={t.teams.otherTeam} onPress={() => setFullTeam(undefined)} />
        </>
      ) : (
        <>
          <Row icon="add" title={t.teams.new} onPress={startTeam} />
          {teams.slice(0, shown).map((team) => (
            <TeamRow
              key={team.id}
              team={team}
              trailing={tagOf(team)}
              onPress={() => choose(team)}
            />
          ))}
          {teams.length > shown && (
            <Button
              look="plain"
              label={t.common.showMore}
              onPress={() => setShown(shown + TEAMS_A_PAGE)}
            />
          )}
        </>
      )}
    </Sheet>
  )
}
