import { Controller, useForm } from 'react-hook-form'
import { View } from 'react-native'

import { Card } from '../../components/atoms/Card/Card'
import { Text } from '../../components/atoms/Text/Text'
import { Stepper } from '../../components/molecules/Stepper/Stepper'
import { Switch } from '../../components/molecules/Switch/Switch'
import { useCatch } from '../../features/roster/use-catch'
import { useStores } from '../../features/stores/context'
import { useDictionary } from '../../i18n/context'
import { MAX_SKILL_LEVEL, MIN_LEVEL } from '../../lib/levels'
import { attackAt } from '../../lib/power'
import type { Creature } from '../../types/creature'
import type { Caught } from '../../types/player'

function Levels({
  creature,
  caught: { level, skillLevel },
}: {
  creature: Creature
  caught: Caught
}): React.JSX.Element[] {
  const t = useDictionary()
  const { roster } = useStores()
  const { control } = useForm({ values: { level, skillLevel } })
  const inputs = [
    { name: 'level', max: creature.maxLevel, note: t.guide.attackNow(attackAt(creature, level)) },
    { name: 'skillLevel', max: MAX_SKILL_LEVEL, note: undefined },
  ] as const

  return inputs.map(({ name, max, note }) => (
    <View key={name} className="flex-row items-center gap-2 pb-2">
      <View className="flex-1">
        <Text>{t.guide[name]}</Text>
        {note !== undefined && (
          <Text size={12} tone="quiet">
            {note}
          </Text>
        )}
      </View>
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <Stepper
            label={t.guide[name]}
            value={field.value}
            min={MIN_LEVEL}
            max={max}
            onChange={(value) => {
              field.onChange(value)
              roster.editCatch(creature, { [name]: value })
            }}
          />
        )}
      />
    </View>
  ))
}

export function CatchCard({ creature }: { creature: Creature }): React.JSX.Element {
  const t = useDictionary()
  const { roster } = useStores()
  const caught = useCatch(creature)
  return (
    <Card selected={caught !== undefined} className="px-3 py-1">
      <Switch
        wide
        label={t.guide.caught}
        value={caught !== undefined}
        onChange={(isCaught) => void roster.setCaught(creature, isCaught)}
      />
      {caught && <Levels creature={creature} caught={caught} />}
    </Card>
  )
}
