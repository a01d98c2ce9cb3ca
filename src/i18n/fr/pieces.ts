import type { PIECES as english } from '../en/pieces'
import { GRAMMAR } from '../grammar'

export const PIECES: typeof english = {
  rock: ['rocher', 'rochers'],
  block: ['bloc', 'blocs'],
  barrier: ['barrière', 'barrières'],
  cloud: ['nuage', 'nuages'],
  foreign: ['intrus', 'intrus'],
  support: ['icône de soutien', 'icônes de soutien'],
  self: ['copie de lui-même', 'copies de lui-même'],
  coin: ['pièce', 'pièces'],
}

export const countPieces = GRAMMAR.fr.counter(PIECES)
