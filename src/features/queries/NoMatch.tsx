import { Button } from '../../components/atoms/Button/Button'
import type { IconName } from '../../components/atoms/Icon/Icon'
import { Empty } from '../../components/molecules/Empty/Empty'
import { useDictionary } from '../../i18n/context'
import { EMPTY_INPUT } from '../../search/input'
import type { Term } from '../../search/query'
import { bestRemoval } from '../../search/search'
import { useSearchContext, type LiveSearch } from './use-search'

interface Props extends Pick<LiveSearch, 'input' | 'setInput'> {
  /** The screen's own limits, beside the player's filters. */
  within?: Term[]
  icon?: IconName
  line?: string
}

export function NoMatch({
  input,
  setInput,
  within,
  icon = 'noResult',
  line,
}: Props): React.JSX.Element {
  const t = useDictionary()
  const removal = bestRemoval(input, { ...useSearchContext(), within })
  return (
    <Empty icon={icon} title={t.search.noMatch} line={line ?? t.search.noMatchLine}>
      <Button label={t.search.reset} className="min-w-40" onPress={() => setInput(EMPTY_INPUT)} />
      {removal && (
        <Button
          look="plain"
          label={t.search.without(removal.label, removal.count)}
          onPress={() => setInput(removal.without)}
        />
      )}
    </Empty>
  )
}
