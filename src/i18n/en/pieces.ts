import { GRAMMAR } from '../grammar'

export const PIECES = {
  rock: ['rock', 'rocks'],
  block: ['block', 'blocks'],
  barrier: ['barrier', 'barriers'],
  cloud: ['cloud', 'clouds'],
  foreign: ['non-support icon', 'non-support icons'],
  support: ['icon from your team', 'icons from your team'],
  self: ['copy of itself', 'copies of itself'],
  coin: ['coin', 'coins'],
} satisfies Record<string, [one: string, many: string]>

export type Countable = keyof typeof PIECES

export const countPieces = GRAMMAR.en.counter(PIECES)
