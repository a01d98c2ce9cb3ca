import { View } from 'react-native'

import { Card } from '../../components/atoms/Card/Card'
import { IconButton } from '../../components/atoms/IconButton/IconButton'
import { Portrait } from '../../components/atoms/Portrait/Portrait'
import { Text } from '../../components/atoms/Text/Text'
import { Touch } from '../../components/atoms/Touch/Touch'
import { TypeDisc } from '../../components/atoms/TypeDisc/TypeDisc'
import { creatures } from '../../data/creatures'
import { TYPES } from '../../data/type-chart'
import { useDictionary, useLanguage } from '../../i18n/context'
import { nameIn, splitName } from '../../lib/names'
import { opponentName } from '../../lib/opponent'
import { opponentOf } from '../../lib/team'
import type { Team } from '../../types/player'

interface Props {
  team: Team
  onOpen: () => void
  onMenu: () => void
}

export function TeamCard({ team, onOpen, onMenu }: Props): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const opponent = opponentOf(team)

  /** Returns the type alone when `team.name` already contains the opponent's name. */
  function getOpponentLabel(): string {
    if (!opponent) return t.teams.noOpponent
    const fullName = opponentName(opponent, language)
    return team.name.includes(fullName) ? nameIn(TYPES[opponent.type], language) : fullName
  }

  return (
    <Card testID="team-row">
      <Touch className="gap-1 p-3" onPress={onOpen}>
        <Text size={16} weight="bold" className="pr-9">
          {team.name}
        </Text>
        <View className="flex-row items-center gap-1.5">
          {opponent && <TypeDisc type={opponent.type} size={20} />}
          <Text size={12} weight="medium" tone="quiet" className="flex-1">
            {getOpponentLabel()}
          </Text>
          <Text size={12} tone="quiet">
            {t.common.date(team.updatedAt)}
          </Text>
        </View>
        <View className="-mx-2 flex-row pt-2">
          {team.slots.map((id, slot) => {
            const member = id ? creatures.get(id) : undefined
            return (
              <View key={slot} className="w-1/4 items-center gap-1 px-px">
                {member ? (
                  <Portrait creature={member} />
                ) : (
                  <View className="h-10 w-10 rounded-full border border-dashed border-idle" />
                )}
                <Text
                  size={12}
                  tone={member ? 'ink' : 'quiet'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {member ? splitName(nameIn(member, language)).species : t.teams.emptySlot}
                </Text>
              </View>
            )
          })}
        </View>
      </Touch>
      <IconButton
        icon="more"
        tone="quiet"
        label={t.teams.actionsFor(team.name)}
        className="absolute right-0 top-0"
        onPress={onMenu}
      />
    </Card>
  )
}
