import { Button } from '../../components/atoms/Button/Button'
import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipRow } from '../../components/molecules/ChipRow/ChipRow'
import { useDictionary } from '../../i18n/context'
import type { Chip as QueryChip } from '../../search/chips'
import { EMPTY_INPUT, type SearchInput } from '../../search/input'

interface Props {
  chips: QueryChip[]
  setInput: (input: SearchInput) => void
  withReset: boolean
}

export function QueryChips({ chips, setInput, withReset }: Props): React.JSX.Element | null {
  const t = useDictionary()
  if (chips.length === 0) return null
  return (
    <ChipRow>
      {chips.map(({ id, label, without }) => (
        <Chip
          key={id}
          selected
          label={label}
          endIcon="close"
          aria-label={t.search.remove(label)}
          onPress={() => setInput(without)}
        />
      ))}
      {withReset && (
        <Button
          look="plain"
          label={t.search.reset}
          className="-mr-2 ml-auto"
          onPress={() => setInput(EMPTY_INPUT)}
        />
      )}
    </ChipRow>
  )
}
