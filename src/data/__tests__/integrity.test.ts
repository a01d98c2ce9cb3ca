import countBy from 'lodash/countBy'
import groupBy from 'lodash/groupBy'
import sortBy from 'lodash/sortBy'

import { TYPE_IDS } from '../../types/game'
import { creatures, megas } from '../creatures'
import { DATA_META } from '../meta'
import { skills } from '../skills'
import { getStageDetail } from '../stage-details'
import { stages } from '../stages'
import { ROLES } from '../terms'
import { multiplierOf, strengthsOf, weaknessesOf } from '../type-chart'

test.each([
  ['creatures', 987, creatures],
  ['megas', 63, megas],
  ['skills', 163, skills],
  ['stages', 1174, stages],
])('the %s number %i, each with an id of its own', (_, count, catalogue) => {
  expect(catalogue.all).toHaveLength(count)
  expect(new Set(catalogue.all.map((record) => record.id)).size).toBe(count)
  expect(catalogue.find('constructor')).toBeUndefined()
})

test('creatures are in number order, and each number starts with its one default form', () => {
  expect(sortBy(creatures.all, 'number')).toEqual(creatures.all)
  const species = Object.values(groupBy(creatures.all, 'number'))
  expect(species).toHaveLength(802)
  for (const forms of species) {
    expect(forms.filter((form) => form.defaultForm)).toEqual([forms[0]])
  }
})

test('creatures point to real skills and have coherent figures', () => {
  for (const creature of creatures.all) {
    expect([creature.skillId, ...creature.swapSkillIds].filter((id) => !skills.find(id))).toEqual(
      [],
    )
    expect(creature.maxAttack).toBeGreaterThan(creature.baseAttack)
    expect(creature.canMega).toBe(creature.megas.length > 0)
  }
})

test('every role has a skill, and a skill starts at its level 1 rates', () => {
  expect(new Set(skills.all.map((skill) => skill.mechanic.kind))).toEqual(new Set(ROLES))
  for (const skill of skills.all) expect(skill.ratesByLevel[0]).toEqual(skill.rates)
})

test('a stage has the type of its opponent, or of its mega', () => {
  expect(countBy(stages.all, 'kind')).toEqual({ main: 700, expert: 53, event: 387, special: 34 })
  for (const stage of stages.all) {
    const creature = creatures.get(stage.opponentId)
    const foe = stage.opponentMegaId
      ? creature.megas.find((mega) => mega.id === stage.opponentMegaId)
      : creature
    expect(stage.opponentType).toBe(foe.type)
  }
})

test('special stages alone have no detail', () => {
  for (const stage of stages.all) expect(!getStageDetail(stage)).toBe(stage.kind === 'special')
})

test('coin farms are the two Meowth boards and 55 events', () => {
  const farms = stages.all.filter((stage) => stage.coinFarm)
  expect(countBy(farms, 'coinSource')).toEqual({ board: 2, drops: 55 })
})

test('the type chart is whole and reads attacker against defender', () => {
  const cells = TYPE_IDS.flatMap((attacker) => TYPE_IDS.map((foe) => multiplierOf(attacker, foe)))
  expect(countBy(cells)).toEqual({ 2: 51, 1: 204, 0.5: 69 })
  expect(weaknessesOf('dragon')).toEqual(['ice', 'dragon', 'fairy'])
  expect(strengthsOf('fire')).toEqual(['grass', 'ice', 'bug', 'steel'])
})

test('the data carries a version and a date', () => {
  expect(DATA_META.version).toMatch(/^[0-9a-f]{8}$/)
  expect(new Date(DATA_META.generatedAt).toISOString()).toBe(DATA_META.generatedAt)
})
