import type { Item } from '../../types/stage'
import type { stages as english } from '../en/stages'
import { GRAMMAR } from '../grammar'

const { agree, allOf, count, figure } = GRAMMAR.fr

const ITEMS: Record<Item, [one: string, many?: string]> = {
  coin: ['pièce'],
  heart: ['cœur'],
  jewel: ['joyau', 'joyaux'],
  'mega-stone': ['méga-gemme'],
  'mega-speedup': ['méga-accélérateur'],
  'raise-max-level': ['hausse de niveau max', 'hausses de niveau max'],
  'level-up': ['gain de niveau', 'gains de niveau'],
  'personal-skill-booster': ['bonus de talent personnel', 'bonus de talent personnels'],
  'skill-booster-s': ['bonus de talent S', 'bonus de talent S'],
  'exp-booster-s': ['bonus d’exp. S', 'bonus d’exp. S'],
  'exp-booster-m': ['bonus d’exp. M', 'bonus d’exp. M'],
  'exp-booster-l': ['bonus d’exp. L', 'bonus d’exp. L'],
}

export const stages: typeof english = {
  title: 'Niveaux',
  search: 'Rechercher un niveau',
  placeholder: 'Numéro, adversaire ou zone',
  choose: 'Choisir un niveau',
  typeOrStage: 'Type ou niveau',
  kind: 'Catégorie',
  allKinds: 'Tous',
  area: 'Zone',
  allAreas: 'Toute zone',
  noMatch: 'Aucun niveau ne correspond à ces filtres',
  previous: 'Niveau précédent',
  next: 'Niveau suivant',

  coinFarm: 'Farm de pièces',
  coinFarmOnly: 'Farm de pièces',
  bestFarms: 'Les plus rentables',
  coinsOnBoard: 'Pièces à aligner sur la grille',
  coinDrops: (average) => `Environ ${count(average, 'pièce')} par victoire`,

  hp: 'PV',
  moves: 'Coups',
  seconds: 'Secondes',
  teamSize: 'Soutiens',
  special: 'Spécial',
  hpFigure: (hp) => `${figure(hp)} PV`,
  moveCount: (moves) => count(moves, 'coup'),
  secondCount: (seconds) => count(seconds, 'seconde'),
  on3ds: (text) => `3DS : ${text}`,
  noDetail: 'Pas de détail pour ce niveau',
  noDetailLine:
    'Les niveaux spéciaux ne sont pas chiffrés. Vous pouvez tout de même chercher des contres et garder une équipe.',
  findCounters: 'Trouver des contres',
  newTeam: 'Nouvelle équipe pour ce niveau',

  catchAndRewards: 'Capture et récompenses',
  captureRate: 'Taux de capture',
  notCatchable: 'Ne se capture pas ici',
  captureOdds: (rate, bonus, isTimed) =>
    bonus
      ? `${rate} %, +${bonus} % ${isTimed ? 'par tranche de 3 s restantes' : 'par coup restant'}`
      : `${rate} %`,
  sRank: 'Rang S',
  sRankAt: (left, isTimed) =>
    left
      ? `${count(left, isTimed ? 'seconde' : 'coup')} ${agree(left, isTimed ? 'restante' : 'restant')}`
      : 'Toute victoire',
  cost: 'Coût',
  unlock: 'Débloqué à',
  sRanks: (ranks) => count(ranks, 'rang S', 'rangs S'),
  available: 'Disponible',
  repeats: {
    yearly: 'Une fois par an',
    monthly: 'Chaque mois',
    weekly: 'Chaque semaine',
    rotation: 'Dans le cycle de 24 semaines',
  },
  weeks: (weeks) =>
    `${agree(weeks.length, 'Semaine')} ${allOf(weeks.map(String))} du cycle de 24 semaines`,
  reward: 'Cadeau',
  noReward: 'Aucun à la première victoire',
  drops: 'Butin',
  item: ({ item, count: amount, stone }) =>
    stone ? `${stone} (${ITEMS[item][0]})` : count(amount, ...ITEMS[item]),
}
