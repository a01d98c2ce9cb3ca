import upperFirst from 'lodash/upperFirst'

import { MIN_LEVEL } from '../lib/levels'
import type { Mechanic, Skill } from '../types/skill'
import type { Dictionary } from './dictionaries'

/** What a skill's amount measures. `damage` is a factor on the match itself. */
function measureOf(mechanic: Mechanic): keyof Dictionary['skills']['measures'] {
  switch (mechanic.kind) {
    case 'combo':
      return mechanic.comboFactor ? 'damage' : 'combo'
    case 'streak':
    case 'tally':
    case 'megaBoost':
    case 'luck':
      return mechanic.kind
    default:
      return 'damage'
  }
}

function describeMechanic(mechanic: Mechanic, amount: number, { skills: say }: Dictionary): string {
  switch (mechanic.kind) {
    case 'burst':
      return say.burst(amount)
    case 'gamble':
      return say.gamble
    case 'streak':
      return say.streak(amount, mechanic.cap)
    case 'tally':
      return say.tally(amount, say.tallied[mechanic.per])
    case 'drain':
      return say.drain(mechanic.percent)
    case 'combo':
      return say.combo(mechanic.boosts, mechanic.comboFactor ?? amount)
    case 'clear':
      return say.clear(mechanic.count, mechanic.targets)
    case 'convert':
      return say.convert(mechanic.count, mechanic.targets, mechanic.into)
    case 'eraseOwn':
      return say.eraseOwn(mechanic.count)
    case 'status':
      return say.status(mechanic.status, mechanic.moves)
    case 'delay':
      return mechanic.how === 'pause' ? say.pause(mechanic.moves ?? 1) : say[mechanic.how]
    case 'megaBoost':
      return say.megaBoost(amount)
    case 'cheer':
      return say.cheer(mechanic.percent)
    case 'provoke':
      return say.provoke
    case 'luck':
      return say.luck(amount)
  }
}

function conditionsOf(mechanic: Mechanic, { skills: say }: Dictionary): (string | undefined)[] {
  const when = 'when' in mechanic && mechanic.when ? say.when[mechanic.when] : undefined
  if (mechanic.kind !== 'combo') return [when]
  const { foeStatus, foeTypes } = mechanic
  return [when, foeStatus && say.ifStatus[foeStatus], foeTypes && say.ifTypes(foeTypes)]
}

/** A skill's effect, with its figures at one skill level. */
export function describeSkill(
  { mechanic, amountByLevel }: Skill,
  t: Dictionary,
  level = MIN_LEVEL,
): string {
  const amount = amountByLevel[level - 1] ?? 1
  const sentences = [
    [...conditionsOf(mechanic, t), describeMechanic(mechanic, amount, t)]
      .filter(Boolean)
      .join(', '),
  ]
  if (mechanic.kind !== 'burst' && measureOf(mechanic) === 'damage' && amount !== 1)
    sentences.push(t.skills.alsoDeals(amount))
  return sentences.map((sentence) => `${upperFirst(sentence)}.`).join(' ')
}

/** The column that gives a skill's amount at each level. */
export function describeAmounts(
  { mechanic, amountByLevel }: Skill,
  t: Dictionary,
): { heading: string; amounts: string[] } {
  const measure = measureOf(mechanic)
  const isAdded = measure === 'tally' || measure === 'megaBoost'
  return {
    heading: t.skills.measures[measure],
    amounts: amountByLevel.map((amount) =>
      isAdded ? `+${t.common.figure(amount)}` : t.common.times(amount),
    ),
  }
}
