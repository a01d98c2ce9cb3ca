import { View } from 'react-native'

import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipRow } from '../../components/molecules/ChipRow/ChipRow'
import { Section } from '../../components/molecules/Section/Section'
import { useDictionary, useLanguage } from '../../i18n/context'
import { describeTerm } from '../../search/describe'
import { choice, hasTerm, withoutTerms, withTerm } from '../../search/edit'
import { not } from '../../search/query'
import { OptionChips } from './OptionChips'
import type { Draft } from './use-draft'

const CAUGHT = choice('is', 'caught')
export const NOT_CAUGHT = not(CAUGHT)
const STATES = [CAUGHT, NOT_CAUGHT]

export function CollectionSection({ draft }: { draft: Draft }): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const { query, chipTo } = draft
  const isAny = !STATES.some((state) => hasTerm(query, state))
  return (
    <Section title={t.search.collection}>
      <View>
        <ChipRow role="radiogroup" aria-label={t.search.caughtState}>
          <Chip
            label={t.search.anyState}
            {...chipTo(withoutTerms(query, ...STATES), isAny)}
            role="radio"
          />
          {STATES.map((state) => (
            <Chip
              key={state.kind}
              label={describeTerm(state, language)}
              {...chipTo(withTerm(query, state), hasTerm(query, state))}
              role="radio"
            />
          ))}
        </ChipRow>
        <ChipRow>
          <OptionChips draft={draft} filter="is" only={['favourite', 'mega']} />
        </ChipRow>
      </View>
    </Section>
  )
}
