import { useState } from 'react'
import { View } from 'react-native'

import { Button } from '../../components/atoms/Button/Button'
import { IconButton } from '../../components/atoms/IconButton/IconButton'
import { Text } from '../../components/atoms/Text/Text'
import { useDictionary } from '../../i18n/context'
import type { SkippedRow } from '../../lib/csv/catches'

const FIRST_SHOWN = 5
const MORE_SHOWN = 25
const MAX_QUOTE_CHARACTERS = 120

export function SkippedRows({
  rows,
  onClose,
}: {
  rows: SkippedRow[]
  onClose: () => void
}): React.JSX.Element {
  const t = useDictionary()
  const [shown, setShown] = useState(FIRST_SHOWN)
  return (
    <View className="gap-2 bg-accent-wash px-3 pb-3">
      <View className="-mb-2 -mr-3 flex-row items-center">
        <Text weight="bold" className="flex-1">
          {t.more.skippedRows(rows.length)}
        </Text>
        <IconButton icon="close" size={18} tone="quiet" label={t.common.close} onPress={onClose} />
      </View>
      {rows.slice(0, shown).map(({ line, reason, cells }) => (
        <View key={line} accessible>
          <Text>{t.more.skippedRow(line, t.more.skipReasons[reason])}</Text>
          <Text size={12} tone="quiet" numberOfLines={1}>
            {cells.filter(Boolean).join(' · ').slice(0, MAX_QUOTE_CHARACTERS)}
          </Text>
        </View>
      ))}
      {rows.length > shown && (
        <Button
          look="plain"
          label={t.common.showMore}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </View>
  )
}
