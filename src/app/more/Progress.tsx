import { View } from 'react-native'

import { Icon } from '../../components/atoms/Icon/Icon'
import { Meter } from '../../components/atoms/Meter/Meter'
import { Text } from '../../components/atoms/Text/Text'
import { Section } from '../../components/molecules/Section/Section'
import { creatures } from '../../data/creatures'
import { useDocument } from '../../features/stores/context'
import { useDictionary } from '../../i18n/context'

const getSize = ({ size }: { size: number }): number => size

export function Progress(): React.JSX.Element {
  const t = useDictionary()
  const caughtCount = useDocument('caught', getSize)
  const favouriteCount = useDocument('favourites', getSize)
  const teamCount = useDocument('teams', getSize)
  const creatureCount = creatures.all.length
  const statistics = [
    { icon: 'caught', label: t.more.formatCaughtCount(caughtCount, creatureCount) },
    { icon: 'star', label: t.more.formatFavouriteCount(favouriteCount) },
    { icon: 'teams', label: t.more.formatTeamCount(teamCount) },
  ] as const
  return (
    <Section
      title={t.more.collection}
      aside={
        <Text size={20} weight="bold" figure>
          {t.common.percent(Math.floor((100 * caughtCount) / creatureCount))}
        </Text>
      }
    >
      <Meter share={caughtCount / creatureCount} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {statistics.map(({ icon, label }) => (
          <View key={icon} className="flex-row items-center gap-1">
            <Icon name={icon} size={14} tone="quiet" />
            <Text size={12} tone="quiet">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  )
}
