import { View } from 'react-native'

import { Text } from '../../components/atoms/Text/Text'
import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipRow } from '../../components/molecules/ChipRow/ChipRow'
import { Section } from '../../components/molecules/Section/Section'
import { TypeGrid } from '../../components/organisms/TypeGrid/TypeGrid'
import { useDictionary, useLanguage } from '../../i18n/context'
import { nextSort, picksOf, rangeTerms } from '../../search/edit'
import { SETTINGS, SORT_LABELS } from '../../search/filters/settings'
import { CHOICE_FILTERS, NUMBER_FILTERS, NUMBER_KEYS } from '../../search/filters/table'
import type { Query } from '../../search/query'
import { SORT_COLUMNS } from '../../types/player'
import { OptionChips } from './OptionChips'
import { RangeSteppers } from './RangeSteppers'
import type { Draft } from './use-draft'

const CHIP_FILTERS = ['role', 'inflicts', 'from'] as const
const TRAITS = ['swappable', 'farmable']
const RANGE_FILTERS = NUMBER_KEYS.filter((key) => key !== 'atk')
const COARSE_STEPS: Partial<Record<string, number>> = { base: 10, upto: 10 }

export function usesFoldedFilters(query: Query): boolean {
  return (
    query.withSwaps ||
    query.sort !== null ||
    picksOf(query, 'is').some((trait) => TRAITS.includes(trait)) ||
    [...CHIP_FILTERS, 'boosts' as const].some((key) => picksOf(query, key).length > 0) ||
    RANGE_FILTERS.some((key) => rangeTerms(query, key).length > 0)
  )
}

export function FoldedFilters({ draft }: { draft: Draft }): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const { query, setQuery } = draft
  return (
    <>
      <Section title={t.search.swapsAndFarming}>
        <ChipRow>
          <Chip
            label={SETTINGS.with.label[language]}
            {...draft.chipTo({ ...query, withSwaps: !query.withSwaps }, query.withSwaps)}
          />
          <OptionChips draft={draft} filter="is" only={TRAITS} />
        </ChipRow>
      </Section>
      {CHIP_FILTERS.map((key) => (
        <Section key={key} title={CHOICE_FILTERS[key].label[language]}>
          <ChipRow>
            <OptionChips draft={draft} filter={key} />
          </ChipRow>
        </Section>
      ))}
      <Section title={CHOICE_FILTERS.boosts.label[language]}>
        <TypeGrid chipOf={draft.optionChips('boosts')} />
        <ChipRow>
          <OptionChips draft={draft} filter="boosts" only={['any', 'resisted']} />
        </ChipRow>
      </Section>
      <Section title={t.search.ranges}>
        {RANGE_FILTERS.map((key) => (
          <View key={key} className="gap-1 pt-1">
            <Text weight="medium" tone={rangeTerms(query, key).length > 0 ? 'accent' : 'quiet'}>
              {NUMBER_FILTERS[key].label[language]}
            </Text>
            <RangeSteppers draft={draft} filter={key} step={COARSE_STEPS[key]} />
          </View>
        ))}
      </Section>
      {draft.scope !== 'finder' && (
        <Section title={SETTINGS.sort.label[language]}>
          <ChipRow>
            {SORT_COLUMNS.map((column) => {
              const active = query.sort?.column === column ? query.sort : undefined
              const label = SORT_LABELS[column][language]
              return (
                <Chip
                  key={column}
                  label={label}
                  aria-label={t.creatures.sortBy(label, active?.desc)}
                  selected={active !== undefined}
                  endIcon={active && (active.desc ? 'down' : 'up')}
                  onPress={() => setQuery({ ...query, sort: nextSort(query.sort, column) })}
                />
              )
            })}
          </ChipRow>
        </Section>
      )}
    </>
  )
}
