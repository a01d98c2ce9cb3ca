import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipRow } from '../../components/molecules/ChipRow/ChipRow'
import { useDictionary, useLanguage } from '../../i18n/context'
import { picksOf, toggleFilterValue } from '../../search/edit'
import type { ChoiceKey } from '../../search/filters/table'
import { optionOf } from '../../search/filters/vocabulary'
import type { Draft } from './use-draft'

/** The picks of a filter whose options are on a screen of their own. */
export function PickedChips({
  draft,
  filter,
}: {
  draft: Draft
  filter: ChoiceKey
}): React.JSX.Element | null {
  const t = useDictionary()
  const language = useLanguage()
  const options = picksOf(draft.query, filter).map((value) => optionOf(filter, value))
  if (options.length === 0) return null
  return (
    <ChipRow>
      {options.map(({ value, label, type }) => (
        <Chip
          key={value}
          selected
          type={type}
          label={label[language]}
          endIcon="close"
          aria-label={t.search.remove(label[language])}
          onPress={() => draft.setQuery(toggleFilterValue(draft.query, filter, value))}
        />
      ))}
    </ChipRow>
  )
}
