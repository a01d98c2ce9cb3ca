import { View } from 'react-native'

import { Chip } from '../../components/molecules/Chip/Chip'
import { Switch } from '../../components/molecules/Switch/Switch'
import { QueryChips } from '../../features/queries/QueryChips'
import { SwapOffer } from '../../features/queries/SwapOffer'
import type { LiveSearch } from '../../features/queries/use-search'
import { useOpen } from '../../features/routes/use-open'
import { useDictionary, useLanguage } from '../../i18n/context'
import { chipsOf } from '../../search/chips'
import { useOnlyCaught } from './use-only-caught'

export function FinderControls({ search }: { search: LiveSearch }): React.JSX.Element {
  const t = useDictionary()
  const open = useOpen()
  const [onlyCaught, setOnlyCaught] = useOnlyCaught()
  const chips = chipsOf(search.input, useLanguage())
  return (
    <View>
      <View className="flex-row items-center justify-between gap-2">
        <Switch label={t.finder.onlyCaught} value={onlyCaught} onChange={setOnlyCaught} />
        <Chip
          icon="filters"
          label={t.finder.refine}
          selected={chips.length > 0}
          onPress={() => open.form('finder')}
        />
      </View>
      <QueryChips
        chips={chips}
        setInput={search.setInput}
        withReset={onlyCaught || search.creatures.length > 0}
      />
      <SwapOffer {...search} />
    </View>
  )
}
