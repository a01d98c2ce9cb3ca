import { MenuSheet } from '../../components/organisms/MenuSheet/MenuSheet'
import { useOpen } from '../../features/routes/use-open'
import { useStores } from '../../features/stores/context'
import { useDictionary } from '../../i18n/context'
import { opponentOf } from '../../lib/team'
import { fitName } from '../../lib/titles'
import type { Team } from '../../types/player'

export function TeamMenu({
  team,
  onClose,
}: {
  team: Team
  onClose: () => void
}): React.JSX.Element {
  const t = useDictionary()
  const open = useOpen()
  const { teams, device } = useStores()
  const opponent = opponentOf(team)
  const duplicate = (): void =>
    teams.save({ ...team, id: device.newUuid(), name: fitName(team.name, t.teams.copySuffix) })
  return (
    <MenuSheet
      title={team.name}
      onClose={onClose}
      items={[
        { icon: 'edit', title: t.teams.edit, act: () => open.team(team) },
        { icon: 'duplicate', title: t.teams.duplicate, act: duplicate },
        opponent && {
          icon: 'finder',
          title: t.stages.findCounters,
          act: () => open.finder(opponent),
        },
        { icon: 'delete', title: t.common.delete, danger: true, act: () => teams.remove(team) },
      ]}
    />
  )
}
