import { useState } from 'react'
import { View } from 'react-native'

import { useDictionary } from '../../../i18n/context'
import { Icon } from '../../atoms/Icon/Icon'
import { IconButton } from '../../atoms/IconButton/IconButton'
import { TextInput, type InputProps } from '../../atoms/Text/Text'

interface Props extends InputProps {
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({
  label,
  className = '',
  onFocus,
  ...input
}: Props): React.JSX.Element {
  const t = useDictionary()
  const [focused, setFocused] = useState(false)
  return (
    <View
      className={`flex-row items-center rounded-input border bg-card pl-3 ${focused ? 'border-accent' : 'border-line'} ${className}`}
    >
      <Icon name="search" size={18} tone="quiet" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        className="min-h-11 flex-1 py-0 pl-2"
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          size={18}
          tone="quiet"
          label={t.common.clearText}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  )
}
