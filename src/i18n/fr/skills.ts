import { TYPES } from '../../data/type-chart'
import type { Status } from '../../types/game'
import type { skills as english } from '../en/skills'
import { GRAMMAR } from '../grammar'
import { countPieces, PIECES } from './pieces'

const { allOf, anyOf, count, figure } = GRAMMAR.fr

const STATUSES: Record<Status, [verb: string, effect: string]> = {
  burned: ['brûle', 'les attaques Feu infligent ×1,5'],
  spooked: ['effraie', 'les attaques Spectre infligent ×1,5'],
  poisoned: ['empoisonne', 'les attaques Poison infligent ×1,5'],
  frozen: ['gèle', 'il ne lance plus d’entrave, et les attaques Glace infligent ×1,2'],
  asleep: ['endort', 'il ne lance plus d’entrave, et toutes les attaques infligent ×1,2'],
  paralyzed: ['paralyse', 'il ne lance plus d’entrave'],
}

export const skills: typeof english = {
  when: {
    match3: 'sur un alignement de 3',
    match4: 'sur un alignement de 4',
    match5: 'sur un alignement de 5',
    crossMatch: 'sur un alignement en croix',
    lMatch: 'sur un alignement en L',
    tMatch: 'sur un alignement en T',
    last4Moves: 'dans les 4 derniers coups ou les 10 dernières secondes',
    lastMove: 'au dernier coup ou dans les 3 dernières secondes',
  },
  ifStatus: {
    any: 'si l’adversaire subit un statut',
    burned: 'si l’adversaire est brûlé',
    frozen: 'si l’adversaire est gelé',
    asleep: 'si l’adversaire est endormi',
    spooked: 'si l’adversaire est effrayé',
    paralyzed: 'si l’adversaire est paralysé',
    poisoned: 'si l’adversaire est empoisonné',
  },
  ifTypes: (types) => `contre un adversaire ${anyOf(types.map((type) => TYPES[type].nameFr))}`,
  burst: (factor) => `inflige des dégâts ×${figure(factor)}`,
  alsoDeals: (factor) => `l’alignement inflige aussi des dégâts ×${figure(factor)}`,
  gamble: 'inflige du tiers au triple de ses dégâts, au hasard',
  streak: (factor, cap) =>
    `les dégâts sont multipliés par ${figure(factor)} à chaque activation consécutive (jusqu’à ×${cap} au niveau de talent 1)`,
  tally: (damage, thing) => `ajoute ${figure(damage)} dégâts pour ${thing} sur la grille`,
  tallied: {
    ownIcon: 'chacune de ses icônes',
    rockBlockOrCoin: 'chaque rocher, bloc ou pièce',
    sameTypeIcon: 'chaque icône de son type',
  },
  drain: (percent) => `enlève à l’adversaire ${percent} % de ses PV restants`,
  combo: (boosts, factor) => {
    const attacks =
      boosts === 'any'
        ? 'toutes les attaques'
        : `les attaques ${boosts === 'resisted' ? 'peu efficaces (×0,5)' : TYPES[boosts].nameFr}`
    return `${attacks} infligent ×${figure(factor)} jusqu’à la fin du combo`
  },
  clear: (amount, targets) =>
    amount === 'all'
      ? `retire ${allOf(targets.map((target) => `${target === 'barrier' ? 'toutes' : 'tous'} les ${PIECES[target][1]}`))}`
      : `retire ${countPieces(amount, targets)}`,
  convert: (amount, targets, into) =>
    `transforme ${countPieces(amount, targets)} en ${countPieces(amount, [into])}`,
  eraseOwn: (amount) => `retire ${amount} de ses icônes en plus`,
  status: (status, moves) =>
    `${STATUSES[status][0]} l’adversaire pendant ${count(moves, 'coup')} : ${STATUSES[status][1]}`,
  pause: (moves) => `retarde de ${count(moves, 'coup')} les entraves de l’adversaire`,
  resetCounter: 'réinitialise le décompte avant la prochaine entrave',
  randomCounter: 'change au hasard le décompte avant la prochaine entrave',
  megaBoost: (icons) => `ajoute ${count(icons, 'icône')} à la jauge d’un méga de son type`,
  cheer: (points) => `ajoute ${points} points au taux d’activation du talent suivant`,
  provoke: 'pousse l’adversaire à lancer aussitôt une entrave',
  luck: (factor) => `multiplie par ${figure(factor)} les chances de butin`,
  measures: {
    damage: 'Dégâts',
    combo: 'Combo',
    streak: 'Hausse',
    tally: 'Par case',
    megaBoost: 'Jauge',
    luck: 'Butin',
  },
}
