import memoize from 'lodash/memoize'
import { View } from 'react-native'

import { Stepper } from '../../components/molecules/Stepper/Stepper'
import { useDictionary, useLanguage } from '../../i18n/context'
import { rangeIn, withRange, type Range } from '../../search/edit'
import { engine } from '../../search/engine'
import { NUMBER_FILTERS, type NumberKey } from '../../search/filters/table'
import { EMPTY_QUERY, type Query } from '../../search/query'
import { EMPTY_ROSTER } from '../../search/subject'
import type { Draft } from './use-draft'

export const boundsOf = memoize((filter: NumberKey): Range => {
  const values = engine.numbersOf(EMPTY_QUERY, { roster: EMPTY_ROSTER, language: 'en' }, filter)
  return NUMBER_FILTERS[filter].bounds ?? [Math.min(...values), Math.max(...values)]
})

/** The range as the form shows it: an open end stands at the filter's bound. */
export function shownRange(query: Query, filter: NumberKey): Range {
  return rangeIn(query, filter).map((end, side) =>
    Number.isFinite(end) ? end : boundsOf(filter)[side],
  ) as Range
}

interface Props {
  draft: Draft
  filter: NumberKey
  step?: number
}

export function RangeSteppers({
  draft: { query, setQuery },
  filter,
  step,
}: Props): React.JSX.Element {
  const t = useDictionary()
  const label = NUMBER_FILTERS[filter].label[useLanguage()]
  const [lowest, highest] = boundsOf(filter)
  const [min, max] = shownRange(query, filter)

  function setRange(from: number, to: number): void {
    setQuery(
      withRange(query, filter, [from > lowest ? from : -Infinity, to < highest ? to : Infinity]),
    )
  }

  return (
    <View className="flex-row items-center justify-between gap-2">
      <Stepper
        label={t.search.lowest(label)}
        value={min}
        min={lowest}
        max={max}
        step={step}
        onChange={(from) => setRange(from, max)}
      />
      <Stepper
        label={t.search.highest(label)}
        value={max}
        min={min}
        max={highest}
        step={step}
        onChange={(to) => setRange(min, to)}
      />
    </View>
  )
}
