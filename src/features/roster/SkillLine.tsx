import { View } from 'react-native'

import { Tag } from '../../components/atoms/Tag/Tag'
import { Text } from '../../components/atoms/Text/Text'
import { CLEARS_LABELS } from '../../data/terms'
import { useDictionary, useLanguage } from '../../i18n/context'
import { stageOf } from '../../lib/opponent'
import { hazardsClearedBy, isImmuneTo, skillInUse } from '../../lib/skill-rules'
import type { Query } from '../../search/query'
import { matchedSwaps } from '../../search/subject'
import type { Creature } from '../../types/creature'
import type { Opponent } from '../../types/game'
import type { Caught } from '../../types/player'

interface Props {
  creature: Creature
  caught: Caught | undefined
  /** Given only under `with:swaps`, so that other searches leave the row as it is. */
  swapQuery?: Query
  opponent?: Opponent | null
}

/** A row's second line: the skill in use, the swap skill that matched, and what they do to the opponent. */
export function SkillLine({
  creature,
  caught,
  swapQuery,
  opponent = null,
}: Props): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const skill = skillInUse(creature, caught)
  const swaps = swapQuery ? matchedSwaps(swapQuery, creature, caught) : []
  const cleared = [skill, ...swaps].flatMap(hazardsClearedBy)
  const answered = stageOf(opponent)?.hazards.filter((hazard) => cleared.includes(hazard))
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
      <Text size={12} tone="quiet" className="shrink">
        {creature.canMega ? `${skill.name} · ${t.common.mega}` : skill.name}
      </Text>
      {swaps.map(({ id, name }) => (
        <Tag key={id} tone="accent" label={t.search.bySwap(name)} />
      ))}
      {answered?.map((hazard) => (
        <Tag key={hazard} tone="good" label={CLEARS_LABELS[hazard][language]} />
      ))}
      {opponent && isImmuneTo(skill, opponent.type) && <Tag label={t.finder.immune} />}
    </View>
  )
}
