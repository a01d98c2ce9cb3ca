import { memo } from 'react'

import { Text } from '../../components/atoms/Text/Text'
import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipStrip } from '../../components/molecules/ChipRow/ChipRow'
import { creatures } from '../../data/creatures'
import { useOpen } from '../../features/routes/use-open'
import { useDocument, whole } from '../../features/stores/context'
import { useDictionary, useLanguage } from '../../i18n/context'
import { megaPicks } from '../../lib/megas'
import { nameIn } from '../../lib/names'
import { stageOf } from '../../lib/opponent'
import type { Opponent } from '../../types/game'
import { CLEARS_LABELS } from '../../data/terms'
import { useOnlyCaught } from './use-only-caught'

export const MegaStrip = memo(function MegaStrip({ opponent }: { opponent: Opponent }) {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()
  const caught = useDocument('caught', whole)
  const [onlyCaught] = useOnlyCaught()
  const pool = creatures.all.filter(({ id, canMega }) => canMega && (!onlyCaught || caught.has(id)))
  const picks = megaPicks(pool, caught, opponent.type, stageOf(opponent)?.hazards ?? [])
  if (picks.length === 0) return null

  return (
    <ChipStrip key={opponent.stageId ?? opponent.type} testID="mega-strip">
      <Text size={12} weight="medium" tone="quiet">
        {t.finder.megaSlot}
      </Text>
      {picks.map(({ creature, mega, multiplier, clears }) => (
        <Chip
          key={mega.id}
          type={mega.type}
          label={nameIn(mega, language)}
          detail={[
            t.common.times(multiplier),
            ...clears.map((hazard) => CLEARS_LABELS[hazard][language]),
          ].join(' · ')}
          onPress={() => open.creature(creature)}
        />
      ))}
    </ChipStrip>
  )
})
