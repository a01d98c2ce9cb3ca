import { TYPES } from '../../data/type-chart'
import type { megas as english } from '../en/megas'
import { GRAMMAR } from '../grammar'
import { countPieces } from './pieces'

const { agree, count } = GRAMMAR.fr

export const megas: typeof english = {
  speed: (icons, speedups) =>
    `Évolue après ${icons} icônes, ou ${icons - speedups} avec ${count(speedups, 'accélérateur')}.`,
  tap: (taps, shape) =>
    `Touchez ${count(taps, 'case')} pour effacer ${shape} autour ${agree(taps, 'd’elle', 'de chacune')}.`,
  tapShapes: { plus: 'une croix', square: 'un carré de 3×3' },
  clear: (amount, targets) =>
    `Retire jusqu’à ${countPieces(amount, targets)}.${targets.includes('barrier') ? ' Une barrière part avec l’icône qu’elle contient.' : ''}`,
  eraseOwnType: (icons, type) =>
    `Retire jusqu’à ${count(icons, 'icône')} d’une autre créature de type ${TYPES[type].nameFr}.`,
  eraseOtherType: (icons, type) =>
    `Retire jusqu’à ${count(icons, 'icône')} d’une créature qui n’est pas de type ${TYPES[type].nameFr}.`,
  eraseSelf: 'Retire toutes ses icônes de la grille.',
  replace: (icons, type) =>
    `Remplace par les siennes jusqu’à ${icons} autres icônes de type ${TYPES[type].nameFr}.`,
  copy: {
    left: 'Chacune de ses icônes gagne une copie à sa gauche.',
    above: 'Chacune de ses icônes gagne une copie au-dessus d’elle.',
  },
  patterns: {
    rows: 'Efface les lignes de l’alignement.',
    columns: 'Efface les colonnes de l’alignement.',
    within1: 'Efface les cases voisines de l’alignement.',
    within2: 'Efface tout jusqu’à 2 cases de l’alignement.',
    x: 'Efface un X sur la grille.',
    y: 'Efface un Y sur la grille.',
    v: 'Efface un V sur la grille.',
    sidewaysV: 'Efface un V couché sur la grille.',
    ring: 'Efface un anneau de cases.',
    centre: 'Efface le centre de la grille.',
    diagonals: 'Efface 3 diagonales.',
    zigzagDown: 'Efface 2 zigzags verticaux.',
    zigzagAcross: 'Efface 2 zigzags horizontaux.',
    randomBoltsDown: 'Efface 2 éclairs verticaux, tracés au hasard.',
    randomBoltsAcross: 'Efface 2 éclairs horizontaux, tracés au hasard.',
  },
}
