import { useCallback, useState } from 'react'
import { View } from 'react-native'

import { Section } from '../../components/molecules/Section/Section'
import { TypeGrid } from '../../components/organisms/TypeGrid/TypeGrid'
import { Page } from '../../components/templates/Page/Page'
import { useStores } from '../../features/stores/context'
import { useDictionary } from '../../i18n/context'
import { stageOpponent } from '../../lib/opponent'
import type { Opponent } from '../../types/game'
import type { StackProps } from '../../types/routes'
import type { Stage } from '../../types/stage'
import type { StageFilters } from './stage-groups'
import { StageList } from './StageList'
import { StageSearch } from './StageSearch'

export function OpponentPickerScreen({
  route,
  navigation,
}: StackProps<'OpponentPicker'>): React.JSX.Element {
  const t = useDictionary()
  const { picking } = useStores()
  const { stagesOnly, counts } = route.params
  const [filters, setFilters] = useState<StageFilters>({ text: '' })

  const pick = useCallback(
    (opponent: Opponent) => {
      picking.getState().onOpponent?.(opponent)
      navigation.goBack()
    },
    [navigation, picking],
  )
  const pickStage = useCallback((stage: Stage) => pick(stageOpponent(stage)), [pick])

  const types = (
    <View className="pb-3">
      <Section title={t.finder.modes.type}>
        <TypeGrid
          chipOf={(type) => ({
            detail: counts?.[type],
            faded: counts?.[type] === 0,
            onPress: () => pick({ type, stageId: null }),
          })}
        />
      </Section>
    </View>
  )

  return (
    <Page
      title={stagesOnly ? t.stages.choose : t.common.opponent}
      onBack={() => navigation.goBack()}
    >
      <View className="pb-3">
        <StageSearch
          autoFocus={stagesOnly}
          value={filters.text}
          onChangeText={(text) => setFilters({ text })}
        />
      </View>
      <StageList
        filters={filters}
        setFilters={setFilters}
        onOpen={pickStage}
        header={stagesOnly || filters.text ? undefined : types}
      />
    </Page>
  )
}
