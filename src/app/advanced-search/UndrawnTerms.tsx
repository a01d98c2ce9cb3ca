import { Section } from '../../components/molecules/Section/Section'
import { QueryChips } from '../../features/queries/QueryChips'
import type { LiveSearch } from '../../features/queries/use-search'
import { useDictionary, useLanguage } from '../../i18n/context'
import { narrowingChips } from '../../search/chips'
import { pickTerms, rangeTerms } from '../../search/edit'
import { CHOICE_KEYS, NUMBER_KEYS } from '../../search/filters/table'
import { printTerm } from '../../search/syntax/print'
import { NOT_CAUGHT } from './CollectionSection'

/** Whatever narrows the search and has no control in the form: words, `or`, brackets, most negations. */
export function UndrawnTerms({
  input,
  setInput,
}: Pick<LiveSearch, 'input' | 'setInput'>): React.JSX.Element | null {
  const t = useDictionary()
  const language = useLanguage()
  const drawn = [
    NOT_CAUGHT,
    ...CHOICE_KEYS.flatMap((key) => pickTerms(input.settled, key)),
    ...NUMBER_KEYS.flatMap((key) => rangeTerms(input.settled, key)),
  ].map(printTerm)
  const chips = narrowingChips(input, language).filter(({ id }) => !drawn.includes(id))
  if (chips.length === 0) return null
  return (
    <Section title={t.search.alsoApplied}>
      <QueryChips chips={chips} setInput={setInput} withReset={false} />
    </Section>
  )
}
