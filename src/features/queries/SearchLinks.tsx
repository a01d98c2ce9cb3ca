import { memo } from 'react'

import { IconButton } from '../../components/atoms/IconButton/IconButton'
import { useDictionary } from '../../i18n/context'
import type { QueryScope } from '../../types/routes'
import { useOpen } from '../routes/use-open'

export const SearchLinks = memo(function SearchLinks({ scope }: { scope: QueryScope }) {
  const t = useDictionary()
  const open = useOpen()
  return (
    <>
      <IconButton
        icon="saved"
        tone="quiet"
        label={t.search.savedSearches}
        onPress={() => open.savedSearches(scope)}
      />
      <IconButton
        icon="help"
        tone="quiet"
        label={t.search.help}
        onPress={() => open.searchHelp(scope)}
      />
    </>
  )
})
