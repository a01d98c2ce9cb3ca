import { creatures } from '../../data/creatures'
import { hazardsClearedByTeam, slotsFromTop, swapSlots, teamsAgainst, totalPower } from '../team'
import { characterCount, fitName } from '../titles'

test('the first of the top four that can mega-evolve takes slot 1', () => {
  const top = (...ids) => slotsFromTop(ids.map(creatures.get))
  expect(top('genesect', 'reshiram', 'scyther', 'scizor', 'charizard')).toEqual([
    'scizor',
    'genesect',
    'reshiram',
    'scyther',
  ])
  expect(top('mew', 'eevee')).toEqual(['mew', 'eevee', null, null])
})

test('moving a member keeps the gaps', () => {
  expect(swapSlots(['mew', null, 'eevee', null], 0, 3)).toEqual([null, null, 'eevee', 'mew'])
})

test('the total adds each member’s effective power', () => {
  const caught = new Map([['charmander', { level: 10 }]])
  expect(totalPower(['reshiram', null, 'charmander', null], caught, 'grass')).toBe(290 + 132)
  expect(totalPower(['reshiram', null, 'charmander', null], caught, undefined)).toBe(145 + 66)
})

test('a mega clears hazards only from slot 1', () => {
  expect([...hazardsClearedByTeam(['steelix', 'reshiram', null, null], new Map())]).toEqual([
    'barrier',
    'block',
  ])
  expect([...hazardsClearedByTeam(['reshiram', 'steelix', null, null], new Map())]).toEqual([
    'barrier',
  ])
})

test('teams for the very stage come before those for its type', () => {
  const teams = [
    { id: 'neighbour', opponentType: 'dragon', stageId: 'main-135' },
    { id: 'type', opponentType: 'dragon', stageId: null },
    { id: 'unrelated', opponentType: 'fire', stageId: null },
    { id: 'stage', opponentType: 'dragon', stageId: 'main-300' },
  ]
  expect(teamsAgainst(teams, { type: 'dragon', stageId: 'main-300' }).map(({ id }) => id)).toEqual([
    'stage',
    'type',
    'neighbour',
  ])
})

test('an emoji counts as one character and is never cut in half', () => {
  expect(characterCount('🔥'.repeat(40))).toBe(40)
  expect(fitName('🔥'.repeat(40), ' (copy)')).toBe(`${'🔥'.repeat(33)} (copy)`)
})
