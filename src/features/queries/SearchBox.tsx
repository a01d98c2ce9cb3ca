import { memo, useCallback, useRef, useState } from 'react'
import { View } from 'react-native'

import { IconButton } from '../../components/atoms/IconButton/IconButton'
import type { TextInputRef } from '../../components/atoms/Text/Text'
import { SearchField } from '../../components/molecules/SearchField/SearchField'
import { useAfterPaint } from '../../components/use-after-paint'
import { useDictionary } from '../../i18n/context'
import { settle, type SearchInput } from '../../search/input'
import { prepareSuggestions } from '../../search/suggest'
import type { QueryScope } from '../../types/routes'
import { useOpen } from '../routes/use-open'
import { useStores } from '../stores/context'
import { PastSearches } from './PastSearches'
import { Suggestions } from './Suggestions'
import { useInput } from './use-search'

/** The box, the button of the form, and the strip of suggestions or past searches under them. */
export const SearchBox = memo(function SearchBox({ scope }: { scope: QueryScope }) {
  const t = useDictionary()
  const open = useOpen()
  const { history } = useStores()
  const [input, setInput] = useInput(scope)
  const field = useRef<TextInputRef>(null)
  // Counted from the end, where typing leaves it unchanged.
  const [afterCaret, setAfterCaret] = useState(0)
  // Not tied to blur: a strip that left on blur would move the rows under a finger already on its way.
  const [isEditing, setEditing] = useState(false)
  const suggestingFor = useAfterPaint(input, input)
  const isFiltered = input.settled.terms.length > 0

  function finish(next: SearchInput): void {
    setInput(next)
    history.remember(next)
    setEditing(false)
    field.current?.blur()
  }

  const keepTyping = useCallback(
    (next: SearchInput) => {
      setInput(next)
      setAfterCaret(0)
      field.current?.focus()
    },
    [setInput],
  )

  return (
    <View className="px-4 pb-1">
      <View className="flex-row gap-2">
        <SearchField
          ref={field}
          className="flex-1"
          label={t.search.boxLabel}
          placeholder={t.search.placeholder}
          value={input.text}
          onChangeText={(text) => {
            setInput({ ...input, text })
            if (text) setEditing(true)
          }}
          onSelectionChange={({ nativeEvent }) =>
            setAfterCaret(Math.max(0, input.text.length - nativeEvent.selection.end))
          }
          onFocus={() => {
            setEditing(true)
            setTimeout(prepareSuggestions)
          }}
          onSubmitEditing={() => finish(settle(input))}
        />
        <IconButton
          icon="filters"
          size={20}
          label={t.search.advanced}
          tone={isFiltered ? 'accent' : 'ink'}
          className={`min-h-[46px] rounded-input border ${isFiltered ? 'border-accent bg-accent-wash' : 'border-line bg-card'}`}
          onPress={() => {
            setEditing(false)
            open.form(scope)
          }}
        />
      </View>
      {isEditing && (
        <View className="min-h-12 pt-1">
          {suggestingFor.text.trim() ? (
            <Suggestions
              input={suggestingFor}
              caret={suggestingFor.text.length - afterCaret}
              onPick={keepTyping}
            />
          ) : (
            <PastSearches onPick={finish} />
          )}
        </View>
      )}
    </View>
  )
})
