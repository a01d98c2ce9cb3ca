import { memo } from 'react'
import { View } from 'react-native'

import { creatures } from '../../../data/creatures'
import { useDictionary, useLanguage } from '../../../i18n/context'
import { farmReason, limitOf } from '../../../i18n/describe-stage'
import { foeOf, stageLabel } from '../../../lib/stage-names'
import type { Stage } from '../../../types/stage'
import { Coin } from '../../atoms/Coin/Coin'
import { CreatureName } from '../../atoms/CreatureName/CreatureName'
import { Portrait } from '../../atoms/Portrait/Portrait'
import { Text } from '../../atoms/Text/Text'
import { Row } from '../../molecules/Row/Row'

interface Props {
  stage: Stage
  onOpen: (stage: Stage) => void
}

export const StageRow = memo(function StageRow({ stage, onOpen }: Props) {
  const t = useDictionary()
  const language = useLanguage()
  return (
    <Row
      testID="stage-row"
      onPress={() => onOpen(stage)}
      leading={<Portrait creature={creatures.get(stage.opponentId)} type={stage.opponentType} />}
      title={<CreatureName named={foeOf(stage)} />}
      subtitle={
        <>
          <Text size={12} weight="medium" tone="quiet">
            {stageLabel(stage, language)}
          </Text>
          {stage.coinFarm && (
            <View className="flex-row items-center gap-1.5">
              <Coin label={t.stages.coinFarm} />
              <Text size={12} className="shrink">
                {farmReason(stage, t)}
              </Text>
            </View>
          )}
        </>
      }
      trailing={
        <View className="items-end gap-0.5">
          {stage.hp !== null && (
            <Text weight="bold" figure>
              {t.stages.hpFigure(stage.hp)}
            </Text>
          )}
          <Text size={12} tone="quiet">
            {limitOf(stage, t)}
          </Text>
        </View>
      }
    />
  )
})
