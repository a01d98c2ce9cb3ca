import { useController, useFormContext } from 'react-hook-form'
import { View } from 'react-native'

import { Card } from '../../components/atoms/Card/Card'
import { IconButton } from '../../components/atoms/IconButton/IconButton'
import { Text } from '../../components/atoms/Text/Text'
import { TypeDisc } from '../../components/atoms/TypeDisc/TypeDisc'
import { Row } from '../../components/molecules/Row/Row'
import { TYPES } from '../../data/type-chart'
import { useOpen } from '../../features/routes/use-open'
import { useDictionary, useLanguage } from '../../i18n/context'
import { nameIn } from '../../lib/names'
import { opponentName } from '../../lib/opponent'
import type { Opponent } from '../../types/game'
import { suggestedName, type TeamValues } from './team-form'

export function OpponentField(): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()
  const { getValues, setValue } = useFormContext<TeamValues>()
  const { value: opponent, onChange } = useController<TeamValues, 'opponent'>({
    name: 'opponent',
  }).field

  /** The name follows the opponent until the player writes their own. */
  function face(next: Opponent | null): void {
    if (['', suggestedName(opponent, language)].includes(getValues('name').trim())) {
      setValue('name', suggestedName(next, language), {
        shouldDirty: true,
        shouldValidate: next !== null,
      })
    }
    onChange(next)
  }

  const choose = (): void => open.opponentPicker({}, face)
  return (
    <View className="gap-1.5">
      <Text weight="bold">{t.common.opponent}</Text>
      <Card className="flex-row items-center">
        {opponent ? (
          <>
            <Row
              className="flex-1"
              leading={<TypeDisc type={opponent.type} size={40} />}
              title={opponentName(opponent, language)}
              subtitle={
                opponent.stageId ? nameIn(TYPES[opponent.type], language) : t.teams.anyOfType
              }
              trailing={null}
              onPress={choose}
            />
            <IconButton
              icon="close"
              size={18}
              tone="quiet"
              label={t.teams.removeOpponent}
              onPress={() => face(null)}
            />
          </>
        ) : (
          <Row
            className="flex-1"
            icon="finder"
            title={t.teams.chooseOpponent}
            subtitle={t.teams.optional}
            onPress={choose}
          />
        )}
      </Card>
    </View>
  )
}
