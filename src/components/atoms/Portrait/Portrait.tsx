import { memo } from 'react'
import { View } from 'react-native'

import { useLanguage } from '../../../i18n/context'
import { initialsOf, nameIn } from '../../../lib/names'
import { TYPE_COLOURS } from '../../../theme/theme'
import type { Creature } from '../../../types/creature'
import type { TypeId } from '../../../types/game'
import { Icon } from '../Icon/Icon'
import { Text } from '../Text/Text'

const SIZES = {
  row: { disc: 'h-10 w-10', corner: 'h-[18px] w-[18px]', letters: 14, glyph: 12 },
  card: { disc: 'h-12 w-12', corner: 'h-5 w-5', letters: 20, glyph: 14 },
  page: { disc: 'h-[84px] w-[84px]', corner: 'h-8 w-8', letters: 32, glyph: 20 },
} as const

interface Props {
  creature: Creature
  /** A mega's, where it differs from the creature's. */
  type?: TypeId
  size?: keyof typeof SIZES
}

export const Portrait = memo(function Portrait({
  creature,
  type = creature.type,
  size = 'row',
}: Props) {
  const language = useLanguage()
  const { disc, corner, letters, glyph } = SIZES[size]
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${disc}`}
      style={{ backgroundColor: TYPE_COLOURS[type] }}
    >
      <Text size={letters} weight="bold" tone="on-type" allowFontScaling={false}>
        {initialsOf(nameIn(creature, language))}
      </Text>
      <View
        className={`absolute -bottom-0.5 -right-1 items-center justify-center rounded-full border border-line bg-card ${corner}`}
      >
        <Icon name={type} size={glyph} />
      </View>
    </View>
  )
})
