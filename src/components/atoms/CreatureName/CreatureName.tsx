import { useLanguage } from '../../../i18n/context'
import { nameIn, splitName } from '../../../lib/names'
import type { Named } from '../../../types/language'
import { Text } from '../Text/Text'

const ONE_LINE_CHARACTERS = 22

/** The species in bold, then its form. It is never cut short: the form is often all that tells two apart. */
export function CreatureName({ named }: { named: Named }): React.JSX.Element {
  const name = nameIn(named, useLanguage())
  const { species, form } = splitName(name)
  return (
    <Text weight="bold">
      {species}
      {form !== null && (
        <Text size={12} tone="quiet">
          {(name.length > ONE_LINE_CHARACTERS ? '\n' : ' ') + form}
        </Text>
      )}
    </Text>
  )
}
