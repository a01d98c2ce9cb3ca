import { Button } from '../../components/atoms/Button/Button'
import { Empty } from '../../components/molecules/Empty/Empty'
import { NoMatch } from '../../features/queries/NoMatch'
import { useDictionary } from '../../i18n/context'
import type { CounterSearch } from './use-counters'
import { useOnlyCaught } from './use-only-caught'

export function NoCounter({ search }: { search: CounterSearch }): React.JSX.Element {
  const t = useDictionary()
  const [onlyCaught, setOnlyCaught] = useOnlyCaught()
  if (!onlyCaught) return <NoMatch {...search} />
  return (
    <Empty icon="uncaught" title={t.finder.noneCaught} line={t.finder.noneCaughtLine}>
      <Button label={t.finder.showAll} onPress={() => setOnlyCaught(false)} />
    </Empty>
  )
}
