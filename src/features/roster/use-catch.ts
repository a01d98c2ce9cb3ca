import type { Creature } from '../../types/creature'
import type { Caught } from '../../types/player'
import { useDocument } from '../stores/context'

export function useCatch({ id }: Creature): Caught | undefined {
  return useDocument('caught', (records) => records.get(id))
}
