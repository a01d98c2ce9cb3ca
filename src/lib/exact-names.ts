import once from 'lodash/once'

import { creatures } from '../data/creatures'
import type { Creature } from '../types/creature'
import { splitName } from './names'
import { lettersOf } from './words'

/** Creatures by the `lettersOf` their name in either language. A species alone is its default form. */
export const creaturesByName = once((): ReadonlyMap<string, Creature> => {
  const byName = new Map<string, Creature>()
  for (const creature of creatures.all) {
    for (const name of [creature.name, creature.nameFr]) {
      byName.set(lettersOf(name), creature)
      const { species, form } = splitName(name)
      if (form && creature.defaultForm) byName.set(lettersOf(species), creature)
    }
  }
  return byName
})
