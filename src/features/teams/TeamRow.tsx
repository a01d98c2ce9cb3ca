import type { ReactNode } from 'react'

import { Text } from '../../components/atoms/Text/Text'
import { Row } from '../../components/molecules/Row/Row'
import { useLanguage } from '../../i18n/context'
import { nameIn } from '../../lib/names'
import { opponentName } from '../../lib/opponent'
import { membersOf, opponentOf } from '../../lib/team'
import type { Team } from '../../types/player'

interface Props {
  team: Team
  trailing?: ReactNode
  onPress: () => void
}

export function TeamRow({ team, ...row }: Props): React.JSX.Element {
  const language = useLanguage()
  const opponent = opponentOf(team)
  const foe = opponent ? opponentName(opponent, language) : ''
  return (
    <Row
      title={team.name}
      subtitle={
        <>
          {!team.name.includes(foe) && (
            <Text size={12} weight="medium" tone="quiet">
              {foe}
            </Text>
          )}
          <Text size={12} tone="quiet">
            {membersOf(team.slots)
              .map((member) => nameIn(member, language))
              .join(', ')}
          </Text>
        </>
      }
      {...row}
    />
  )
}
