import { FormProvider, useForm } from 'react-hook-form'
import { View } from 'react-native'

import { Button } from '../../components/atoms/Button/Button'
import { NameField } from '../../components/organisms/NameField/NameField'
import { useDictionary } from '../../i18n/context'

interface Props {
  name: string
  onSave: (name: string) => void
  onCancel?: () => void
}

export function NameForm({ name, onSave, onCancel }: Props): React.JSX.Element {
  const t = useDictionary()
  const form = useForm({ defaultValues: { name }, mode: 'onChange' })
  const submit = (): void => void form.handleSubmit((values) => onSave(values.name.trim()))()
  return (
    <FormProvider {...form}>
      <View className="gap-3">
        <NameField autoFocus={onCancel !== undefined} selectTextOnFocus onSubmitEditing={submit} />
        <View className="flex-row gap-2">
          {onCancel && (
            <Button look="outline" label={t.common.cancel} className="grow" onPress={onCancel} />
          )}
          <Button label={t.common.save} className="grow" onPress={submit} />
        </View>
      </View>
    </FormProvider>
  )
}
