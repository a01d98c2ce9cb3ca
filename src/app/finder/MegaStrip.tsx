import { memo, useEffect, useRef } from 'react'
import type { ScrollView } from 'react-native'

import { Text } from '../../components/atoms/Text/Text'
import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipStrip } from '../../components/molecules/ChipRow/ChipRow'
import { useAfterPaint } from '../../components/use-after-paint'
import { creatures } from '../../data/creatures'
import { CLEARS_LABELS } from '../../data/terms'
import { useOpen } from '../../features/routes/use-open'
import { useDocument, whole } from '../../features/stores/context'
import { useDictionary, useLanguage } from '../../i18n/context'
import { megaPicks } from '../../lib/megas'
import { nameIn } from '../../lib/names'
import { stageOf } from '../../lib/opponent'
import type { Opponent } from '../../types/game'
import { useOnlyCaught } from './use-only-caught'

/** The number of chips in the first render. On a phone, the others start off screen. */
const INITIAL_CHIP_COUNT = 2

export const MegaStrip = memo(function MegaStrip({ opponent }: { opponent: Opponent }) {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()
  const caught = useDocument('caught', whole)
  const [onlyCaught] = useOnlyCaught()
  const chipCount = useAfterPaint(Infinity, INITIAL_CHIP_COUNT)
  const scrollView = useRef<ScrollView>(null)
  useEffect(() => {
    scrollView.current?.scrollTo({ x: 0, animated: false })
  }, [opponent])

  const pool = creatures.all.filter(({ id, canMega }) => canMega && (!onlyCaught || caught.has(id)))
  const picks = megaPicks(pool, caught, opponent.type, stageOf(opponent)?.hazards ?? [])
  if (picks.length === 0) return null

  return (
    <ChipStrip ref={scrollView} testID="mega-strip">
      <Text size={12} weight="medium" tone="quiet">
        {t.finder.megaSlot}
      </Text>
      {picks.slice(0, chipCount).map(({ creature, mega, multiplier, clears }, index) => (
        <Chip
          // Keyed by index so that a new `opponent` updates the chips instead of remounting them.
          key={index}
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
