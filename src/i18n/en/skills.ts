import { TYPES } from '../../data/type-chart'
import type { Status, TypeId } from '../../types/game'
import { GRAMMAR } from '../grammar'
import { countPieces, PIECES, type Countable } from './pieces'

const { allOf, anyOf, count, figure } = GRAMMAR.en

const STATUSES: Record<Status, [action: string, effect: string]> = {
  burned: ['burns the foe', 'Fire attacks deal ×1.5'],
  spooked: ['spooks the foe', 'Ghost attacks deal ×1.5'],
  poisoned: ['poisons the foe', 'Poison attacks deal ×1.5'],
  frozen: ['freezes the foe', 'it cannot disrupt, and Ice attacks deal ×1.2'],
  asleep: ['puts the foe to sleep', 'it cannot disrupt, and all attacks deal ×1.2'],
  paralyzed: ['paralyzes the foe', 'it cannot disrupt'],
}

export const skills = {
  when: {
    match3: 'on a match of 3',
    match4: 'on a match of 4',
    match5: 'on a match of 5',
    crossMatch: 'on a cross-shaped match',
    lMatch: 'on an L-shaped match',
    tMatch: 'on a T-shaped match',
    last4Moves: 'in the last 4 moves or 10 seconds',
    lastMove: 'on the last move or in the last 3 seconds',
  },
  ifStatus: {
    any: 'if the foe has a status',
    burned: 'if the foe is burned',
    frozen: 'if the foe is frozen',
    asleep: 'if the foe is asleep',
    spooked: 'if the foe is spooked',
    paralyzed: 'if the foe is paralyzed',
    poisoned: 'if the foe is poisoned',
  },
  ifTypes: (types: TypeId[]) => `against ${anyOf(types.map((type) => TYPES[type].name))} foes`,
  burst: (factor: number) => `deals ×${figure(factor)} damage`,
  alsoDeals: (factor: number) => `the match also deals ×${figure(factor)} damage`,
  gamble: 'deals anything from a third to triple its damage, at random',
  streak: (factor: number, cap: number) =>
    `damage grows ×${figure(factor)} each time it fires in a row (up to ×${cap} at skill level 1)`,
  tally: (damage: number, thing: string) =>
    `adds ${figure(damage)} damage for each ${thing} on the board`,
  tallied: {
    ownIcon: 'of its own icons',
    rockBlockOrCoin: 'rock, block or coin',
    sameTypeIcon: 'icon of its type',
  },
  drain: (percent: number) => `takes ${percent}% of the foe’s remaining HP`,
  combo: (boosts: TypeId | 'any' | 'resisted', factor: number) => {
    const kind =
      boosts === 'any' ? 'all' : boosts === 'resisted' ? 'resisted (×0.5)' : TYPES[boosts].name
    return `${kind} attacks deal ×${figure(factor)} for the rest of the combo`
  },
  clear: (amount: number | 'all', targets: Countable[]) =>
    amount === 'all'
      ? `removes all ${allOf(targets.map((target) => PIECES[target][1]))}`
      : `removes ${countPieces(amount, targets)}`,
  convert: (amount: number, targets: Countable[], into: Countable) =>
    `turns ${countPieces(amount, targets)} into ${countPieces(amount, [into])}`,
  eraseOwn: (amount: number) => `removes ${amount} more of its own icons`,
  status: (status: Status, moves: number) =>
    `${STATUSES[status][0]} for ${count(moves, 'move')}: ${STATUSES[status][1]}`,
  pause: (moves: number) => `holds the foe’s disruptions back for ${count(moves, 'move')}`,
  resetCounter: 'resets the countdown to the foe’s next disruption',
  randomCounter: 'sets the countdown to the foe’s next disruption at random',
  megaBoost: (icons: number) =>
    `adds ${count(icons, 'icon')} to the gauge of a mega of its own type`,
  cheer: (points: number) => `adds ${points} points to the next skill’s activation rate`,
  provoke: 'makes the foe disrupt at once',
  luck: (factor: number) => `multiplies item drop rates by ${figure(factor)}`,
  measures: {
    damage: 'Damage',
    combo: 'Combo',
    streak: 'Growth',
    tally: 'Each',
    megaBoost: 'Gauge',
    luck: 'Drops',
  },
}
