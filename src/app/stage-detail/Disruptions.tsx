import { View } from 'react-native'

import { Icon } from '../../components/atoms/Icon/Icon'
import { Text } from '../../components/atoms/Text/Text'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { useDictionary } from '../../i18n/context'
import { describeDisruptions } from '../../i18n/describe-disruptions'
import type { StageDetail } from '../../types/stage'

export function Disruptions({ detail }: { detail: StageDetail }): React.JSX.Element {
  const t = useDictionary()
  return (
    <Section title={t.disruptions.title}>
      <Rows>
        {describeDisruptions(detail, t).map(({ title, sentences }) => (
          <View key={title} className="gap-1.5 p-3">
            <Text size={12} weight="bold" tone="quiet">
              {title}
            </Text>
            {sentences.map(({ text, pieces = [] }, place) => (
              <View key={place} className="flex-row items-center gap-1">
                {pieces.map((piece) => (
                  <View
                    key={piece}
                    className="h-7 w-7 items-center justify-center rounded-full bg-well"
                  >
                    <Icon name={`piece-${piece}`} size={16} />
                  </View>
                ))}
                <Text
                  weight={pieces.length > 0 ? 'medium' : 'regular'}
                  className={`flex-1 ${pieces.length > 0 ? 'pl-1' : ''}`}
                >
                  {text}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </Rows>
    </Section>
  )
}
