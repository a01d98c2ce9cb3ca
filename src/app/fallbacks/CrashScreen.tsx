import { Button } from '../../components/atoms/Button/Button'
import { Empty } from '../../components/molecules/Empty/Empty'
import { Page } from '../../components/templates/Page/Page'
import { useDictionary } from '../../i18n/context'

export function CrashScreen({ onRetry }: { onRetry: () => void }): React.JSX.Element {
  const t = useDictionary()
  return (
    <Page>
      <Empty icon="warning" title={t.common.crashed} line={t.common.crashedLine}>
        <Button label={t.common.tryAgain} onPress={onRetry} />
      </Empty>
    </Page>
  )
}
