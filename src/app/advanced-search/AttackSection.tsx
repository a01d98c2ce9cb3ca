import countBy from 'lodash/countBy'
import range from 'lodash/range'
import { View } from 'react-native'

import { Text } from '../../components/atoms/Text/Text'
import { Section } from '../../components/molecules/Section/Section'
import { useDictionary } from '../../i18n/context'
import { withRange } from '../../search/edit'
import { engine } from '../../search/engine'
import { boundsOf, RangeSteppers, shownRange } from './RangeSteppers'
import type { Draft } from './use-draft'

const ATTACK_STEP = 5
const TALLEST_BAR_PX = 48
const EMPTY_BAR_PX = 2

/** The bars show how attack is spread among the creatures that the other filters leave. */
export function AttackSection({ draft }: { draft: Draft }): React.JSX.Element {
  const t = useDictionary()
  const [lowest, highest] = boundsOf('atk')
  const [min, max] = shownRange(draft.query, 'atk')
  const attacks = engine.numbersOf(
    withRange(draft.query, 'atk', [-Infinity, Infinity]),
    draft.context,
    'atk',
  )
  const counts = countBy(attacks, (attack) => attack - (attack % ATTACK_STEP))
  const most = Math.max(1, ...Object.values(counts))

  return (
    <Section
      title={t.guide.maxAttack}
      aside={
        <Text
          weight="bold"
          tone={min > lowest || max < highest ? 'accent' : 'quiet'}
          figure
        >{`${min} – ${max}`}</Text>
      }
    >
      <View
        role="img"
        aria-label={t.search.histogram}
        className="flex-row items-end gap-0.5"
        style={{ height: TALLEST_BAR_PX + EMPTY_BAR_PX }}
      >
        {range(lowest, highest + 1, ATTACK_STEP).map((attack) => (
          <View
            key={attack}
            className={`flex-1 rounded-t ${attack >= min && attack <= max ? 'bg-accent' : 'bg-well'}`}
            style={{ height: EMPTY_BAR_PX + (TALLEST_BAR_PX * (counts[attack] ?? 0)) / most }}
          />
        ))}
      </View>
      <RangeSteppers draft={draft} filter="atk" step={ATTACK_STEP} />
    </Section>
  )
}
