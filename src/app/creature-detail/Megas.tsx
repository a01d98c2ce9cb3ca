import { View } from 'react-native'

import { CreatureName } from '../../components/atoms/CreatureName/CreatureName'
import { Text } from '../../components/atoms/Text/Text'
import { TypeBadge } from '../../components/atoms/TypeBadge/TypeBadge'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { useDictionary } from '../../i18n/context'
import { describeMega } from '../../i18n/describe-mega'
import type { Creature } from '../../types/creature'

export function Megas({ creature }: { creature: Creature }): React.JSX.Element {
  const t = useDictionary()
  return (
    <Section title={t.guide.megas(creature.megas.length)}>
      <Rows>
        {creature.megas.map((mega) => (
          <View key={mega.id} className="gap-1 p-3">
            <View className="flex-row items-center gap-2">
              <View className="flex-1">
                <CreatureName named={mega} />
              </View>
              <TypeBadge type={mega.type} />
            </View>
            <Text tone="quiet">{describeMega(mega, t)}</Text>
            <Text size={12} tone="quiet">
              {t.megas.speed(mega.icons, mega.maxSpeedups)}
            </Text>
          </View>
        ))}
      </Rows>
    </Section>
  )
}
