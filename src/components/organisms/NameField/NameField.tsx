import { useController } from 'react-hook-form'

import { useDictionary } from '../../../i18n/context'
import { characterCount, MAX_NAME_CHARACTERS } from '../../../lib/titles'
import type { InputProps } from '../../atoms/Text/Text'
import { Field } from '../../molecules/Field/Field'

/** The `name` of the form around it: 1 to 40 characters once trimmed. */
export function NameField(input: InputProps): React.JSX.Element {
  const t = useDictionary()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<{ name: string }, 'name'>({
    name: 'name',
    rules: {
      validate(name) {
        const count = characterCount(name.trim())
        if (count === 0) return t.common.nameNeeded
        return count <= MAX_NAME_CHARACTERS || t.common.tooLong(MAX_NAME_CHARACTERS)
      },
    },
  })
  return (
    <Field
      ref={ref}
      label={t.common.name}
      counter={`${characterCount(value.trim())} / ${MAX_NAME_CHARACTERS}`}
      error={fieldState.error?.message}
      enterKeyHint="done"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      {...input}
    />
  )
}
