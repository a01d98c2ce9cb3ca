import { View } from 'react-native'

import { Text } from '../../components/atoms/Text/Text'
import { multiplierOf } from '../../data/type-chart'
import { useDictionary } from '../../i18n/context'
import { attackAt, effectivePower } from '../../lib/power'
import { useIsCompact } from '../../theme/theme'
import type { Creature } from '../../types/creature'
import type { TypeId } from '../../types/game'

interface Props {
  creature: Creature
  /** Undefined when `creature` is not caught. */
  level: number | undefined
  opponentType: TypeId | undefined
}

/** The effective power of `creature`, above the formula that produces it. */
export function PowerFigure({ creature, level, opponentType }: Props): React.JSX.Element {
  const t = useDictionary()
  const isCompact = useIsCompact()

  function formatFormula(): string {
    if (!opponentType) return level ? t.finder.formatAtLevel(level) : t.finder.maxAttack
    const multiplier = t.common.figure(multiplierOf(creature.type, opponentType))
    const product = `${attackAt(creature, level)} × ${multiplier}`
    if (!level) return `${t.finder.max} ${product}`
    return [t.finder.formatLevel(level), product].join(isCompact ? '\n' : ' · ')
  }

  return (
    <View className="items-end">
      <Text size={16} weight="bold" figure>
        {t.common.figure(effectivePower(creature, level, opponentType))}
      </Text>
      <Text size={12} tone={level ? 'good' : 'quiet'} figure className="text-right">
        {formatFormula()}
      </Text>
    </View>
  )
}
