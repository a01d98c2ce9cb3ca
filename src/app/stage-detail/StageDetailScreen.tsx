import { View } from 'react-native'

import { Button } from '../../components/atoms/Button/Button'
import { Card } from '../../components/atoms/Card/Card'
import { Coin } from '../../components/atoms/Coin/Coin'
import { Text } from '../../components/atoms/Text/Text'
import { Empty } from '../../components/molecules/Empty/Empty'
import { Hero } from '../../components/molecules/Hero/Hero'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { StageStep } from '../../components/molecules/StageStep/StageStep'
import { TypeList } from '../../components/molecules/TypeList/TypeList'
import { Page } from '../../components/templates/Page/Page'
import { PageScroll } from '../../components/templates/PageScroll/PageScroll'
import { creatures } from '../../data/creatures'
import { getStageDetail } from '../../data/stage-details'
import { stages } from '../../data/stages'
import { weaknessesOf } from '../../data/type-chart'
import { PowerRow } from '../../features/roster/PowerRow'
import { useOpen } from '../../features/routes/use-open'
import { OpponentTeams } from '../../features/teams/OpponentTeams'
import { useDictionary, useLanguage } from '../../i18n/context'
import { farmReason } from '../../i18n/describe-stage'
import { stageOpponent } from '../../lib/opponent'
import { foeOf, stagePlace } from '../../lib/stage-names'
import type { StackProps } from '../../types/routes'
import { NotFoundScreen } from '../fallbacks/NotFoundScreen'
import { Disruptions } from './Disruptions'
import { StageFacts } from './StageFacts'
import { StageFigures } from './StageFigures'

export function StageDetailScreen({
  route,
  navigation,
}: StackProps<'StageDetail'>): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()
  const stage = stages.find(route.params.id)
  if (!stage) return <NotFoundScreen />

  const detail = getStageDetail(stage)
  const opponent = stageOpponent(stage)
  const creature = creatures.get(stage.opponentId)
  return (
    <Page
      onBack={() => navigation.goBack()}
      actions={([-1, 1] as const).map((step) => (
        <StageStep
          key={step}
          from={stage}
          step={step}
          onStep={({ id }) => navigation.setParams({ id })}
        />
      ))}
      footer={
        <View className="gap-2">
          <Button label={t.stages.findCounters} onPress={() => open.finder(opponent)} />
          <Button look="outline" label={t.stages.newTeam} onPress={() => open.newTeam(opponent)} />
        </View>
      }
    >
      <PageScroll key={stage.id}>
        <Hero
          creature={creature}
          named={foeOf(stage)}
          type={stage.opponentType}
          caption={stagePlace(stage, language)}
        />
        {detail && <StageFigures stage={stage} detail={detail} />}
        {stage.coinFarm && (
          <Card className="flex-row items-center gap-3 p-3">
            <Coin label={t.stages.coinFarm} />
            <View className="flex-1">
              <Text weight="bold">{t.stages.coinFarm}</Text>
              <Text size={12} tone="quiet">
                {farmReason(stage, t)}
              </Text>
            </View>
          </Card>
        )}
        {!detail && <Empty icon="stages" title={t.stages.noDetail} line={t.stages.noDetailLine} />}
        <OpponentTeams opponent={opponent} />
        <Section title={t.finder.weakTo}>
          <TypeList types={weaknessesOf(stage.opponentType)} />
        </Section>
        {detail && <Disruptions detail={detail} />}
        {detail && <StageFacts stage={stage} detail={detail} />}
        <Section title={t.common.opponent}>
          <Rows>
            <PowerRow creature={creature} onOpen={open.creature} />
          </Rows>
        </Section>
      </PageScroll>
    </Page>
  )
}
