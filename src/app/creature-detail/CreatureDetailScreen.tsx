import { useState } from 'react'

import { Button } from '../../components/atoms/Button/Button'
import { Figures } from '../../components/molecules/Figures/Figures'
import { Hero } from '../../components/molecules/Hero/Hero'
import { Section } from '../../components/molecules/Section/Section'
import { TypeList } from '../../components/molecules/TypeList/TypeList'
import { Page } from '../../components/templates/Page/Page'
import { PageScroll } from '../../components/templates/PageScroll/PageScroll'
import { creatures } from '../../data/creatures'
import { strengthsOf } from '../../data/type-chart'
import { Star } from '../../features/roster/Star'
import { useDictionary } from '../../i18n/context'
import { paddedNumber } from '../../lib/names'
import type { StackProps } from '../../types/routes'
import { NotFoundScreen } from '../fallbacks/NotFoundScreen'
import { AddToTeamSheet } from './AddToTeamSheet'
import { CatchCard } from './CatchCard'
import { CreatureLinks } from './CreatureLinks'
import { Megas } from './Megas'
import { SkillCard } from './SkillCard'
import { SwapSkills } from './SwapSkills'

export function CreatureDetailScreen({
  route,
  navigation,
}: StackProps<'CreatureDetail'>): React.JSX.Element {
  const t = useDictionary()
  const [isAdding, setAdding] = useState(false)
  const creature = creatures.find(route.params.id)
  if (!creature) return <NotFoundScreen />

  const strengths = strengthsOf(creature.type)
  return (
    <Page
      onBack={() => navigation.goBack()}
      actions={<Star creature={creature} />}
      footer={<Button label={t.teams.addTo} onPress={() => setAdding(true)} />}
    >
      <PageScroll key={creature.id}>
        <Hero
          creature={creature}
          caption={t.guide.numbers(paddedNumber(creature.number), creature.nationalNumber)}
        />
        <Figures
          figures={[
            { label: t.guide.baseAttack, value: creature.baseAttack },
            { label: t.guide.maxAttack, value: creature.maxAttack },
            { label: t.guide.maxLevel, value: creature.maxLevel },
          ]}
        />
        <CatchCard creature={creature} />
        <SkillCard creature={creature} />
        <Section
          title={t.guide.strongAgainst}
          aside={strengths.length > 0 ? undefined : t.guide.noStrength}
        >
          {strengths.length > 0 && <TypeList types={strengths} />}
        </Section>
        {creature.swapSkillIds.length > 0 && <SwapSkills creature={creature} />}
        {creature.canMega && <Megas creature={creature} />}
        <CreatureLinks creature={creature} />
      </PageScroll>
      {isAdding && <AddToTeamSheet creature={creature} onClose={() => setAdding(false)} />}
    </Page>
  )
}
