import { memo } from 'react'
import { ScrollView, View } from 'react-native'

import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipRow } from '../../components/molecules/ChipRow/ChipRow'
import { Note } from '../../components/molecules/Note/Note'
import { useDictionary, useLanguage } from '../../i18n/context'
import { chipsOf } from '../../search/chips'
import { applyFix, settle } from '../../search/input'
import { isHalfTyped, problemMessage } from '../../search/syntax/problems'
import { QueryChips } from './QueryChips'
import { SwapOffer } from './SwapOffer'
import type { LiveSearch } from './use-search'

/** What is wrong with the query, its chips, and what swap skills would add. It scrolls before it can crowd out the list. */
export const SearchStatus = memo(function SearchStatus({ search }: { search: LiveSearch }) {
  const t = useDictionary()
  const language = useLanguage()
  const { input, setInput, problems, creatures } = search
  return (
    <View className="max-h-[156px] pb-1">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="px-4"
      >
        {problems.map(({ fix, ...problem }, place) => (
          <ChipRow key={place}>
            <Note
              fault={!isHalfTyped(problem)}
              text={problemMessage(problem, language)}
              className="max-w-full py-1"
            />
            {fix && (
              <Chip
                label={fix.label ? t.search.useFix(fix.label) : t.search.removeTerm}
                onPress={() => setInput(settle(applyFix(input, fix)))}
              />
            )}
          </ChipRow>
        ))}
        <QueryChips
          chips={chipsOf(input, language)}
          setInput={setInput}
          withReset={creatures.length > 0}
        />
        <SwapOffer {...search} />
      </ScrollView>
    </View>
  )
})
