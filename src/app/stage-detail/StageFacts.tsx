import { View } from 'react-native'

import { Text } from '../../components/atoms/Text/Text'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { useDictionary } from '../../i18n/context'
import { stageFacts } from '../../i18n/describe-stage'
import type { Stage, StageDetail } from '../../types/stage'

export function StageFacts({
  stage,
  detail,
}: {
  stage: Stage
  detail: StageDetail
}): React.JSX.Element {
  const t = useDictionary()
  return (
    <Section title={t.stages.catchAndRewards}>
      <Rows>
        {stageFacts(stage, detail, t).map(({ label, lines }) => (
          <View key={label} accessible className="flex-row gap-3 p-3">
            <Text tone="quiet" className="w-[30%]">
              {label}
            </Text>
            <View className="flex-1 gap-1">
              {lines.map((line, place) => (
                <Text key={place} weight="medium">
                  {line}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </Rows>
    </Section>
  )
}
