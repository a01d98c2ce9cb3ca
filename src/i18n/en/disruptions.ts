import { GRAMMAR } from '../grammar'
import { PIECES, type Countable } from './pieces'

const { allOf, count, figure } = GRAMMAR.en

export const disruptions = {
  title: 'Disruptions',
  board: 'Opening board',
  battle: 'During the battle',
  phase: (number: number) => `Phase ${number}`,
  list: allOf,
  pieces: (amount: number, piece: Countable) => count(amount, ...PIECES[piece]),
  opensWith: (pieces: string) => `Starts with ${pieces}.`,
  clearBoard: 'Starts with no obstacle.',
  unknownBoard: 'Starts from a set layout that our sources do not describe.',
  puzzle: 'A puzzle with one set solution.',
  falling: (pieces: Countable[]) =>
    `${allOf(pieces.map((piece) => PIECES[piece][1]))} fall among your icons throughout.`,
  quiet: 'The foe does not disrupt.',
  adds: (pieces: string) => `adds ${pieces}`,
  erases: (cells: number) => `empties ${count(cells, 'cell')}`,
  resets: 'restores the opening board',
  doesNothing: 'does nothing',
  inARow: (times: number) => `, ${times} times in a row`,
  orders: { random: 'one of these at random:', sequence: 'each of these in turn:' },
  triggers: {
    everyMoves: (moves: number) => ['At once', 'Every move'][moves] ?? `Every ${moves} moves`,
    matchOf: (size: number) => `After a match of ${size}`,
    comboAtLeast: (size: number) => `After a combo of ${size} or more`,
    comboAtMost: (size: number) =>
      size > 1 ? `After a combo of ${size} or less` : 'After a move with no combo',
  },
  ends: {
    disruptions: (waves: number) => (waves ? `After ${count(waves, 'disruption')}` : 'At once'),
    hpAtMost: (hp: number) => `At ${figure(hp)} HP or less`,
    movesLeftAtMost: (moves: number) => `With ${count(moves, 'move')} left`,
    moves: (moves: number) => `After ${count(moves, 'move')}`,
  },
  thenPhase: (when: string, next: number) => `${when}, goes to phase ${next}.`,
}
