import { creatures } from '../../data/creatures'
import { attackAt, effectivePower } from '../power'

const charmander = creatures.get('charmander')

test('a creature with no recorded level counts at max attack', () => {
  expect(effectivePower(creatures.get('reshiram'), undefined, 'grass')).toBe(290)
  expect(effectivePower(creatures.get('reshiram'), undefined, 'water')).toBe(72.5)
})

test('attack is rounded down before the multiplier applies', () => {
  expect(attackAt(charmander, 10)).toBe(66)
  expect(effectivePower(charmander, 10, 'grass')).toBe(132)
})

test('every creature runs from its base attack to its max attack', () => {
  for (const creature of creatures.all) {
    expect(attackAt(creature, 1)).toBe(creature.baseAttack)
    expect(attackAt(creature, creature.maxLevel)).toBe(creature.maxAttack)
  }
})
