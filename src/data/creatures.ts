import type { Creature } from '../types/creature'
import { createCatalogue } from './catalogue'
import records from './json/creatures.json'

/** By number, default form first: this order is the last tie-break of every sort. */
export const creatures = createCatalogue(records as Creature[])

export const megas = createCatalogue(creatures.all.flatMap((creature) => creature.megas))
