import { memo } from 'react'
import { View } from 'react-native'

import { Segments } from '../../components/molecules/Segments/Segments'
import type { LiveSearch } from '../../features/queries/use-search'
import { useDictionary } from '../../i18n/context'
import { choice, hasTerm, withoutTerms, withTerm } from '../../search/edit'
import { editInput } from '../../search/input'

const MARKS = ['favourite', 'caught'] as const

/** A shortcut to the `is:favourite` and `is:caught` terms of the same query. */
export const MarkToggle = memo(function MarkToggle({
  search: { query, input, setInput },
}: {
  search: LiveSearch
}) {
  const t = useDictionary()

  function show(mark: 'all' | (typeof MARKS)[number]): void {
    setInput(
      editInput(input, (current) => {
        const all = withoutTerms(current, ...MARKS.map((other) => choice('is', other)))
        return mark === 'all' ? all : withTerm(all, choice('is', mark))
      }),
    )
  }

  return (
    <View className="px-4">
      <Segments
        label={t.creatures.show}
        options={t.creatures.marks}
        value={MARKS.find((mark) => hasTerm(query, choice('is', mark))) ?? 'all'}
        onPick={show}
      />
    </View>
  )
})
