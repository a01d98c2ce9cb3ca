import { Button } from '../../components/atoms/Button/Button'
import { Empty } from '../../components/molecules/Empty/Empty'
import { useDictionary } from '../../i18n/context'

export function NotFound({ onBack }: { onBack: () => void }): React.JSX.Element {
  const t = useDictionary()
  return (
    <Empty icon="lost" title={t.common.notFound} line={t.common.notFoundLine}>
      <Button label={t.common.goBack} onPress={onBack} />
    </Empty>
  )
}
