import { TYPES } from '../../data/type-chart'
import type { TypeId } from '../../types/game'
import { GRAMMAR } from '../grammar'
import { countPieces, type Countable } from './pieces'

const { agree, count } = GRAMMAR.en

export const megas = {
  speed: (icons: number, speedups: number) =>
    `Evolves after ${icons} icons, or ${icons - speedups} with ${count(speedups, 'speedup')}.`,
  tap: (taps: number, shape: string) =>
    `Tap ${count(taps, 'cell')} to clear ${shape} around ${agree(taps, 'it', 'each')}.`,
  tapShapes: { plus: 'a plus shape', square: 'a 3×3 square' },
  clear: (amount: number, targets: Countable[]) =>
    `Removes up to ${countPieces(amount, targets)}.${targets.includes('barrier') ? ' A barrier goes with the icon inside it.' : ''}`,
  eraseOwnType: (icons: number, type: TypeId) =>
    `Removes up to ${count(icons, 'icon')} of one other ${TYPES[type].name} creature.`,
  eraseOtherType: (icons: number, type: TypeId) =>
    `Removes up to ${count(icons, 'icon')} of one creature that is not ${TYPES[type].name}.`,
  eraseSelf: 'Removes all its own icons from the board.',
  replace: (icons: number, type: TypeId) =>
    `Turns up to ${icons} other ${TYPES[type].name} icons into its own.`,
  copy: {
    left: 'Each of its icons gains a copy on its left.',
    above: 'Each of its icons gains a copy above it.',
  },
  patterns: {
    rows: 'Clears the rows of the match.',
    columns: 'Clears the columns of the match.',
    within1: 'Clears every cell next to the match.',
    within2: 'Clears everything within 2 cells of the match.',
    x: 'Clears an X shape across the board.',
    y: 'Clears a Y shape across the board.',
    v: 'Clears a V shape across the board.',
    sidewaysV: 'Clears a sideways V across the board.',
    ring: 'Clears a ring of cells.',
    centre: 'Clears the centre of the board.',
    diagonals: 'Clears 3 diagonal lines.',
    zigzagDown: 'Clears 2 zigzags down the board.',
    zigzagAcross: 'Clears 2 zigzags across the board.',
    randomBoltsDown: 'Clears 2 random bolts down the board.',
    randomBoltsAcross: 'Clears 2 random bolts across the board.',
  },
}
