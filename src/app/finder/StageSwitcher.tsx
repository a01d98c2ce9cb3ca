import { View } from 'react-native'

import { Icon } from '../../components/atoms/Icon/Icon'
import { Portrait } from '../../components/atoms/Portrait/Portrait'
import { Text } from '../../components/atoms/Text/Text'
import { Touch } from '../../components/atoms/Touch/Touch'
import { TypeBadge } from '../../components/atoms/TypeBadge/TypeBadge'
import { Row } from '../../components/molecules/Row/Row'
import { StageStep } from '../../components/molecules/StageStep/StageStep'
import { creatures } from '../../data/creatures'
import { useOpen } from '../../features/routes/use-open'
import { useDictionary, useLanguage } from '../../i18n/context'
import { limitOf } from '../../i18n/describe-stage'
import { nameIn } from '../../lib/names'
import { stageOpponent } from '../../lib/opponent'
import { foeOf, stagePlace } from '../../lib/stage-names'
import type { Opponent } from '../../types/game'
import type { Stage } from '../../types/stage'

interface Props {
  stage: Stage
  onFace: (opponent: Opponent) => void
  onChoose: () => void
}

export function StageSwitcher({ stage, onFace, onChoose }: Props): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()
  const faceStage = (next: Stage): void => onFace(stageOpponent(next))
  return (
    <>
      <View className="flex-row items-center border-b border-line">
        <StageStep from={stage} step={-1} onStep={faceStage} />
        <Touch
          accessibilityHint={t.stages.choose}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5"
          onPress={onChoose}
        >
          <Icon name="search" size={14} tone="quiet" />
          <Text weight="medium" className="shrink text-center">
            {stagePlace(stage, language)}
          </Text>
        </Touch>
        <StageStep from={stage} step={1} onStep={faceStage} />
      </View>
      <Row
        className="my-0.5"
        onPress={() => open.stage(stage)}
        leading={
          <Portrait
            creature={creatures.get(stage.opponentId)}
            type={stage.opponentType}
            size="card"
          />
        }
        title={
          <Text size={16} weight="bold">
            {nameIn(foeOf(stage), language)}
          </Text>
        }
        subtitle={
          stage.hp === null
            ? t.stages.noDetail
            : `${t.stages.hpFigure(stage.hp)} · ${limitOf(stage, t)}`
        }
        trailing={<TypeBadge type={stage.opponentType} />}
      />
    </>
  )
}
