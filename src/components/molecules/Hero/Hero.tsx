import { View } from 'react-native'

import { useLanguage } from '../../../i18n/context'
import { nameIn, splitName } from '../../../lib/names'
import type { Creature } from '../../../types/creature'
import type { TypeId } from '../../../types/game'
import type { Named } from '../../../types/language'
import { Portrait } from '../../atoms/Portrait/Portrait'
import { Text } from '../../atoms/Text/Text'
import { TypeBadge } from '../../atoms/TypeBadge/TypeBadge'

interface Props {
  creature: Creature
  caption: string
  /** A mega's name and type, in place of the creature's. */
  named?: Named
  type?: TypeId
}

/** The top of a creature's or a stage's page. */
export function Hero({
  creature,
  caption,
  named = creature,
  type = creature.type,
}: Props): React.JSX.Element {
  const name = nameIn(named, useLanguage())
  const { species, form } = splitName(name)
  return (
    <View className="flex-row items-center gap-4 pb-1">
      <Portrait creature={creature} type={type} size="page" />
      <View className="flex-1 items-start gap-1">
        <Text size={12} tone="quiet">
          {caption}
        </Text>
        <View accessible role="heading" aria-label={name} className="self-stretch">
          <Text size={26} weight="bold">
            {species}
          </Text>
          {form !== null && (
            <Text size={16} weight="medium" tone="quiet">
              {form}
            </Text>
          )}
        </View>
        <TypeBadge type={type} />
      </View>
    </View>
  )
}
