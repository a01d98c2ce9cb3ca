import type { Item, ItemCount } from '../../types/stage'
import { GRAMMAR } from '../grammar'

const { agree, allOf, count, figure } = GRAMMAR.en

const ITEMS: Record<Item, [one: string, many?: string]> = {
  coin: ['coin'],
  heart: ['heart'],
  jewel: ['jewel'],
  'mega-stone': ['mega stone'],
  'mega-speedup': ['Mega Speedup'],
  'raise-max-level': ['Raise Max Level'],
  'level-up': ['Level Up'],
  'personal-skill-booster': ['personal Skill Booster'],
  'skill-booster-s': ['Skill Booster S', 'Skill Boosters S'],
  'exp-booster-s': ['Exp. Booster S', 'Exp. Boosters S'],
  'exp-booster-m': ['Exp. Booster M', 'Exp. Boosters M'],
  'exp-booster-l': ['Exp. Booster L', 'Exp. Boosters L'],
}

export const stages = {
  title: 'Stages',
  search: 'Search stages',
  placeholder: 'Number, opponent or area',
  choose: 'Choose a stage',
  typeOrStage: 'Type or stage',
  kind: 'Kind',
  allKinds: 'All',
  area: 'Area',
  allAreas: 'All areas',
  noMatch: 'No stage matches these filters',
  previous: 'Previous stage',
  next: 'Next stage',

  coinFarm: 'Coin farm',
  coinFarmOnly: 'Coin farm only',
  bestFarms: 'Best for coins',
  coinsOnBoard: 'Coins to match on the board',
  coinDrops: (average: number) => `Drops about ${count(average, 'coin')} a win`,

  hp: 'HP',
  moves: 'Moves',
  seconds: 'Seconds',
  teamSize: 'Team size',
  special: 'Special',
  hpFigure: (hp: number) => `${figure(hp)} HP`,
  moveCount: (moves: number) => count(moves, 'move'),
  secondCount: (seconds: number) => count(seconds, 'second'),
  on3ds: (text: string) => `3DS: ${text}`,
  noDetail: 'No detail for this stage',
  noDetailLine: 'Special stages carry no figures. You can still find counters and keep a team.',
  findCounters: 'Find counters',
  newTeam: 'New team for this stage',

  catchAndRewards: 'Capture and rewards',
  captureRate: 'Capture rate',
  notCatchable: 'Cannot be caught here',
  captureOdds: (rate: number, bonus: number, isTimed: boolean) =>
    bonus ? `${rate}%, +${bonus}% per ${isTimed ? '3 seconds' : 'move'} left` : `${rate}%`,
  sRank: 'S rank',
  sRankAt: (left: number, isTimed: boolean) =>
    left ? `${count(left, isTimed ? 'second' : 'move')} left` : 'Any win',
  cost: 'Cost',
  unlock: 'Unlocks at',
  sRanks: (ranks: number) => count(ranks, 'S rank'),
  available: 'Available',
  repeats: {
    yearly: 'Once a year',
    monthly: 'Every month',
    weekly: 'Every week',
    rotation: 'In the 24-week rotation',
  },
  weeks: (weeks: number[]) =>
    `${agree(weeks.length, 'Week')} ${allOf(weeks.map(String))} of the 24-week rotation`,
  reward: 'Reward',
  noReward: 'No first-win item',
  drops: 'Drops',
  item: ({ item, count: amount, stone }: ItemCount) =>
    stone ? `${stone} (${ITEMS[item][0]})` : count(amount, ...ITEMS[item]),
}
