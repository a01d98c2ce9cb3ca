import { IconButton } from '../../components/atoms/IconButton/IconButton'
import { useDictionary, useLanguage } from '../../i18n/context'
import { nameIn } from '../../lib/names'
import type { Creature } from '../../types/creature'
import { useDocument, useStores } from '../stores/context'

export function Star({ creature }: { creature: Creature }): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const { roster } = useStores()
  const isOn = useDocument('favourites', (records) => records.has(creature.id))
  return (
    <IconButton
      icon="star"
      role="checkbox"
      aria-checked={isOn}
      label={t.creatures.starOf(nameIn(creature, language))}
      tone={isOn ? 'accent' : 'idle'}
      filled={isOn}
      onPress={() => roster.setFavourite(creature, !isOn)}
    />
  )
}
