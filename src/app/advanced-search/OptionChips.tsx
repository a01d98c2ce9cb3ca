import { Chip } from '../../components/molecules/Chip/Chip'
import { useLanguage } from '../../i18n/context'
import { CHOICE_FILTERS, type ChoiceKey } from '../../search/filters/table'
import type { Draft } from './use-draft'

interface Props {
  draft: Draft
  filter: ChoiceKey
  /** All of the filter's options, unless given. */
  only?: string[]
}

export function OptionChips({ draft, filter, only }: Props): React.JSX.Element[] {
  const language = useLanguage()
  const chipOf = draft.optionChips(filter)
  return CHOICE_FILTERS[filter]
    .options()
    .filter(({ value }) => !only || only.includes(value))
    .map(({ value, label, chip = label }) => (
      <Chip key={value} label={chip[language]} {...chipOf(value)} />
    ))
}
