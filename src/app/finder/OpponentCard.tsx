import { View } from 'react-native'

import { Card } from '../../components/atoms/Card/Card'
import { Text } from '../../components/atoms/Text/Text'
import { TypeDisc } from '../../components/atoms/TypeDisc/TypeDisc'
import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipRow } from '../../components/molecules/ChipRow/ChipRow'
import { Row } from '../../components/molecules/Row/Row'
import { TypeList } from '../../components/molecules/TypeList/TypeList'
import { HAZARD_LABELS } from '../../data/terms'
import { weaknessesOf } from '../../data/type-chart'
import type { LiveSearch } from '../../features/queries/use-search'
import { useDictionary, useLanguage } from '../../i18n/context'
import { opponentName, stageOf } from '../../lib/opponent'
import { picksOf, toggleFilterValue } from '../../search/edit'
import { editInput } from '../../search/input'
import type { Opponent } from '../../types/game'
import { StageSwitcher } from './StageSwitcher'

export interface OpponentProps {
  opponent: Opponent
  onFace: (opponent: Opponent) => void
  onChoose: (kind: 'type' | 'stage') => void
}

export function OpponentCard({
  opponent,
  onFace,
  onChoose,
  search,
}: OpponentProps & { search: LiveSearch }): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const stage = stageOf(opponent)
  return (
    <Card testID="opponent">
      {stage ? (
        <StageSwitcher stage={stage} onFace={onFace} onChoose={() => onChoose('stage')} />
      ) : (
        <Row
          className="my-1"
          onPress={() => onChoose('type')}
          leading={<TypeDisc type={opponent.type} size={48} />}
          title={
            <Text size={12} tone="quiet">
              {t.finder.opponentType}
            </Text>
          }
          subtitle={
            <Text size={20} weight="bold">
              {opponentName(opponent, language)}
            </Text>
          }
          trailing={
            <Text weight="bold" tone="accent">
              {t.common.change}
            </Text>
          }
        />
      )}
      <View className="gap-1 px-3 pb-3">
        <TypeList lead={t.finder.weakTo} types={weaknessesOf(opponent.type)} />
        {stage && stage.hazards.length > 0 && (
          <ChipRow className="-mb-1">
            <Text size={12} tone="quiet">
              {t.finder.clear}
            </Text>
            {stage.hazards.map((hazard) => (
              <Chip
                key={hazard}
                role="checkbox"
                label={HAZARD_LABELS[hazard][language]}
                selected={picksOf(search.query, 'clears').includes(hazard)}
                onPress={() =>
                  search.setInput(
                    editInput(search.input, (query) => toggleFilterValue(query, 'clears', hazard)),
                  )
                }
              />
            ))}
          </ChipRow>
        )}
      </View>
    </Card>
  )
}
