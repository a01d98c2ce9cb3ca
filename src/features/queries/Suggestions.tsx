import { memo, useMemo } from 'react'

import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipStrip } from '../../components/molecules/ChipRow/ChipRow'
import type { SearchInput } from '../../search/input'
import { suggest } from '../../search/suggest'
import { SearchTip } from './SearchTip'
import { useSearchContext } from './use-search'

interface Props {
  input: SearchInput
  caret: number
  onPick: (next: SearchInput) => void
}

export const Suggestions = memo(function Suggestions({ input, caret, onPick }: Props) {
  const context = useSearchContext()
  const suggestions = useMemo(() => suggest(input, caret, context), [input, caret, context])
  if (suggestions.length === 0) return <SearchTip />
  return (
    <ChipStrip testID="suggestions">
      {suggestions.map(({ label, count, type, next }, place) => (
        <Chip
          key={place}
          label={label}
          detail={count}
          type={type}
          faded={count === 0}
          onPress={() => onPick(next)}
        />
      ))}
    </ChipStrip>
  )
})
