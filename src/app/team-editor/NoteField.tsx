import { useController } from 'react-hook-form'

import { Field } from '../../components/molecules/Field/Field'
import { useDictionary } from '../../i18n/context'
import { MAX_NOTE_CHARACTERS } from '../../lib/team'
import { characterCount } from '../../lib/titles'
import type { TeamValues } from './team-form'

export function NoteField(): React.JSX.Element {
  const t = useDictionary()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<TeamValues, 'note'>({
    name: 'note',
    rules: {
      validate: (note) =>
        characterCount(note) <= MAX_NOTE_CHARACTERS || t.common.tooLong(MAX_NOTE_CHARACTERS),
    },
  })
  return (
    <Field
      ref={ref}
      multiline
      label={t.teams.note}
      placeholder={t.teams.notePlaceholder}
      counter={[characterCount(value), MAX_NOTE_CHARACTERS].map(t.common.figure).join(' / ')}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
    />
  )
}
