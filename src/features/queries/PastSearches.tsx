import truncate from 'lodash/truncate'

import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipStrip } from '../../components/molecules/ChipRow/ChipRow'
import { useLanguage } from '../../i18n/context'
import { describeText } from '../../search/chips'
import { inputFromText, type SearchInput } from '../../search/input'
import { SearchTip } from './SearchTip'
import { usePastSearches } from './use-past-searches'

const MAX_SAVED_SHOWN = 20
const MAX_LABEL_CHARACTERS = 40

export function PastSearches({
  onPick,
}: {
  onPick: (input: SearchInput) => void
}): React.JSX.Element {
  const language = useLanguage()
  const { saved, recent } = usePastSearches()
  if (saved.length + recent.length === 0) return <SearchTip />
  const unsaved = recent.filter((query) => !saved.some((search) => search.query === query))
  return (
    <ChipStrip testID="past-searches">
      {saved.slice(0, MAX_SAVED_SHOWN).map(({ id, name, query }) => (
        <Chip key={id} icon="saved" label={name} onPress={() => onPick(inputFromText(query))} />
      ))}
      {unsaved.map((query) => (
        <Chip
          key={query}
          icon="recent"
          label={truncate(describeText(query, language), {
            length: MAX_LABEL_CHARACTERS,
            omission: '…',
          })}
          onPress={() => onPick(inputFromText(query))}
        />
      ))}
    </ChipStrip>
  )
}
