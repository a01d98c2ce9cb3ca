import { Button } from '../../components/atoms/Button/Button'
import { useDictionary } from '../../i18n/context'
import { editInput } from '../../search/input'
import type { LiveSearch } from './use-search'

export function SwapOffer({
  swapGain,
  input,
  setInput,
}: Pick<LiveSearch, 'swapGain' | 'input' | 'setInput'>): React.JSX.Element | null {
  const t = useDictionary()
  if (swapGain <= 0) return null
  return (
    <Button
      look="plain"
      icon="swap"
      label={t.search.swapOffer(swapGain)}
      className="-ml-2 self-start"
      onPress={() => setInput(editInput(input, (query) => ({ ...query, withSwaps: true })))}
    />
  )
}
