import { NoMatch } from '../../features/queries/NoMatch'
import type { LiveSearch } from '../../features/queries/use-search'
import { useDictionary } from '../../i18n/context'
import { print } from '../../search/syntax/print'

/** With nothing starred or caught yet, the line under the message says how to start. */
export function EmptyTable({ search }: { search: LiveSearch }): React.JSX.Element {
  const t = useDictionary()
  switch (print(search.query)) {
    case 'is:favourite':
      return <NoMatch {...search} icon="star" line={t.creatures.noFavourite} />
    case 'is:caught':
      return <NoMatch {...search} icon="caught" line={t.creatures.noCatch} />
    default:
      return <NoMatch {...search} />
  }
}
