import { View } from 'react-native'

import { Icon } from '../../components/atoms/Icon/Icon'
import { IconButton } from '../../components/atoms/IconButton/IconButton'
import { Tag } from '../../components/atoms/Tag/Tag'
import { Text } from '../../components/atoms/Text/Text'
import { Row } from '../../components/molecules/Row/Row'
import { multiplierOf } from '../../data/type-chart'
import { PowerRow } from '../../features/roster/PowerRow'
import { useCatch } from '../../features/roster/use-catch'
import { useDictionary, useLanguage } from '../../i18n/context'
import { nameIn } from '../../lib/names'
import type { Creature } from '../../types/creature'
import type { Opponent } from '../../types/game'

interface Props {
  slot: number
  member: Creature | undefined
  opponent: Opponent | null
  onChoose: () => void
  onMenu: (member: Creature) => void
}

function MemberTags({
  slot,
  member,
  opponent,
}: Pick<Props, 'slot' | 'opponent'> & { member: Creature }): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const caught = useCatch(member)
  const retyped = slot === 0 ? member.megas.filter((mega) => mega.type !== member.type) : []
  return (
    <>
      {!caught && <Tag tone="danger" label={t.teams.notCaught} />}
      {opponent && multiplierOf(member.type, opponent.type) < 1 && (
        <Tag tone="danger" label={t.teams.resisted} />
      )}
      {opponent &&
        retyped.map((mega) => {
          const multiplier = multiplierOf(mega.type, opponent.type)
          return (
            <Tag
              key={mega.id}
              tone={multiplier > 1 ? 'good' : 'quiet'}
              label={`${nameIn(mega, language)} ${t.common.times(multiplier)}`}
            />
          )
        })}
    </>
  )
}

export function SlotRow({ slot, member, opponent, onChoose, onMenu }: Props): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const title = t.teams.slot(slot + 1)
  if (!member) {
    return (
      <Row
        testID="slot"
        leading={
          <View className="h-10 w-10 items-center justify-center rounded-full border border-dashed border-idle">
            <Icon name="add" tone="accent" />
          </View>
        }
        title={title}
        subtitle={slot === 0 ? t.teams.megaSlotLine : t.teams.chooseMember}
        onPress={onChoose}
      />
    )
  }
  return (
    <View testID="slot">
      <View className="-mb-2 min-h-11 flex-row flex-wrap content-center items-center gap-x-1.5 gap-y-1 py-2 pl-3 pr-11">
        <Text size={12} weight="medium" tone="quiet">
          {title}
        </Text>
        <MemberTags slot={slot} member={member} opponent={opponent} />
      </View>
      <PowerRow creature={member} opponent={opponent} onOpen={onChoose} />
      <IconButton
        icon="more"
        tone="quiet"
        label={t.teams.actionsFor(nameIn(member, language))}
        className="absolute right-0 top-0"
        onPress={() => onMenu(member)}
      />
    </View>
  )
}
