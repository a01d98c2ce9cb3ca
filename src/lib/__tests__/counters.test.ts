import { creatures } from '../../data/creatures'
import { skills } from '../../data/skills'
import { counterGroups } from '../counters'
import { megaPicks } from '../megas'
import { isImmuneTo } from '../skill-rules'

const names = (list) => list.map(({ name }) => name)

test('against Grass, 249 creatures are ×2 and 390 are ×1, with ties by number', () => {
  const [strong, neutral] = counterGroups(creatures.all, new Map(), 'grass')
  expect([strong.creatures.length, neutral.creatures.length]).toEqual([249, 390])
  expect(names(strong.creatures.slice(0, 4))).toEqual(['Genesect', 'Reshiram', 'Scyther', 'Scizor'])
})

test('a recorded level moves a creature within its group', () => {
  const [strong] = counterGroups(creatures.all, new Map([['genesect', { level: 1 }]]), 'grass')
  expect(strong.creatures.at(-1).name).toBe('Genesect')
})

test('a mega counts with the type that it evolves into, or for the hazard that it clears', () => {
  const against = (...foe) =>
    names(megaPicks(creatures.all, new Map(), ...foe).map(({ mega }) => mega))
  expect(against('dark', [])).toContain('Mega Mewtwo X')
  expect(against('dark', [])).not.toContain('Mega Mewtwo Y')
  expect(against('dark', [])).not.toContain('Mega Steelix')
  expect(against('dark', ['block'])).toContain('Mega Steelix')
})

test('a foe can be immune to a status skill', () => {
  expect(['fire', 'grass'].map((foe) => isImmuneTo(skills.get('burn'), foe))).toEqual([true, false])
})
