import { SearchField } from '../../components/molecules/SearchField/SearchField'
import { useDictionary } from '../../i18n/context'

interface Props {
  value: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
}

export function StageSearch(props: Props): React.JSX.Element {
  const t = useDictionary()
  return (
    <SearchField
      className="mx-4"
      label={t.stages.search}
      placeholder={t.stages.placeholder}

      {...props}
    />
  )
}
