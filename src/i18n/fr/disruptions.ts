import type { disruptions as english } from '../en/disruptions'
import { GRAMMAR } from '../grammar'
import { PIECES } from './pieces'

const { allOf, count, figure } = GRAMMAR.fr

export const disruptions: typeof english = {
  title: 'Entraves',
  board: 'Grille de départ',
  battle: 'Pendant le combat',
  phase: (number) => `Phase ${number}`,
  list: allOf,
  pieces: (amount, piece) => count(amount, ...PIECES[piece]),
  opensWith: (pieces) => `Commence avec ${pieces}.`,
  clearBoard: 'Commence sans obstacle.',
  unknownBoard: 'Commence sur une grille imposée que nos sources ne décrivent pas.',
  puzzle: 'Un casse-tête à solution unique.',
  falling: (pieces) =>
    `${allOf(pieces.map((piece) => `des ${PIECES[piece][1]}`))} tombent parmi vos icônes tout au long du combat.`,
  quiet: 'L’adversaire ne lance pas d’entrave.',
  adds: (pieces) => `ajoute ${pieces}`,
  erases: (cells) => `vide ${count(cells, 'case')}`,
  resets: 'rétablit la grille de départ',
  doesNothing: 'ne fait rien',
  inARow: (times) => `, ${times} fois de suite`,
  orders: { random: 'une entrave au hasard :', sequence: 'tour à tour :' },
  triggers: {
    everyMoves: (moves) => ['Aussitôt', 'À chaque coup'][moves] ?? `Tous les ${moves} coups`,
    matchOf: (size) => `Après un alignement de ${size}`,
    comboAtLeast: (size) => `Après un combo de ${size} ou plus`,
    comboAtMost: (size) =>
      size > 1 ? `Après un combo de ${size} ou moins` : 'Après un coup sans combo',
  },
  ends: {
    disruptions: (waves) => (waves ? `Après ${count(waves, 'entrave')}` : 'Aussitôt'),
    hpAtMost: (hp) => `À ${figure(hp)} PV ou moins`,
    movesLeftAtMost: (moves) => `À ${count(moves, 'coup')} de la fin`,
    moves: (moves) => `Après ${count(moves, 'coup')}`,
  },
  thenPhase: (when, next) => `${when}, passe à la phase ${next}.`,
}
