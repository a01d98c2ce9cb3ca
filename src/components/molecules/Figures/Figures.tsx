import { View } from 'react-native'

import { Card } from '../../atoms/Card/Card'
import { Text } from '../../atoms/Text/Text'

interface Props {
  figures: { label: string; value: string | number; note?: string }[]
}

export function Figures({ figures }: Props): React.JSX.Element {
  return (
    <Card className="flex-row gap-2 px-2 py-3">
      {figures.map(({ label, value, note }) => (
        <View key={label} accessible className="flex-1 items-center gap-0.5">
          <Text size={20} weight="bold" figure>
            {value}
          </Text>
          <Text size={12} tone="quiet" className="text-center">
            {label}
          </Text>
          {note !== undefined && (
            <Text size={12} weight="medium" tone="quiet" className="text-center">
              {note}
            </Text>
          )}
        </View>
      ))}
    </Card>
  )
}
