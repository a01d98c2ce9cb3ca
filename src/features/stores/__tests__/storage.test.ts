import { createMemoryStore } from '../../../../test/memory-store'
import { launch } from '../../../../test/services'
import { creatures } from '../../../data/creatures'
import { DATA_META } from '../../../data/meta'
import formatOne from './format-1.json'

jest.useFakeTimers()

const CAUGHT = 'riposte/v1/caught'
const DATE = '2027-01-01T00:00:00.000Z'
const [mew, eevee] = ['mew', 'eevee'].map(creatures.get)

const wait = (ms) => jest.advanceTimersByTimeAsync(ms)
const delay = (ms) => new Promise((resolve) => setTimeout(resolve, ms))
const sealed = (data) => JSON.stringify({ format: 1, data })
const catchOf = (creatureId) => ({ creatureId, level: 12, skillLevel: 3, caughtAt: DATE })
const withMew = () => createMemoryStore({ [CAUGHT]: sealed([catchOf('mew')]) })

function failing(storage, call, keyPart, times) {
  storage.before = async (made, key) => {
    if (made === call && key.includes(keyPart) && times-- > 0) throw new Error('Injected fault')
  }
  return storage
}

test('format 1 opens whole', async () => {
  const entries = Object.entries(formatOne).map(([name, data]) => [
    `riposte/v1/${name}`,
    sealed(data),
  ])
  const app = await launch(createMemoryStore(Object.fromEntries(entries)))
  for (const [name, data] of Object.entries(formatOne)) {
    const value = app.documents[name].getState()
    expect(value instanceof Map ? [...value.values()] : value).toMatchObject(data)
  }
  expect(app.dialogs()).toEqual([])
})

test('a change made before loading ends joins what was stored, and resets no level', async () => {
  const storage = withMew()
  storage.before = () => delay(500)
  const app = await launch(storage)
  await app.roster.setCaught(eevee, true)
  await app.roster.setCaught(mew, true)
  await wait(2000)
  const again = await app.restart()
  expect(again.idsIn('caught')).toEqual(['mew', 'eevee'])
  expect(again.documents.caught.getState().get('mew').level).toBe(12)
})

test('500 quick changes survive writes that take any time', async () => {
  const storage = createMemoryStore()
  const app = await launch(storage)
  let calls = 0
  storage.before = () => delay(90 - ((calls++ * 37) % 90))
  const starred = creatures.all.slice(0, 500)
  for (const creature of starred) {
    app.roster.setFavourite(creature, true)
    await wait(3)
  }
  await wait(500)
  expect((await app.restart()).idsIn('favourites')).toEqual(starred.map(({ id }) => id))
})

test.each([1, 3])(
  'after %i failed reads the collection starts empty, and nothing is lost',
  async (times) => {
    const app = await launch(failing(withMew(), 'get', CAUGHT, times))
    expect(app.idsIn('caught')).toEqual([])
    expect(app.toasts()).toEqual([expect.stringContaining('could not be loaded')])
    await app.roster.setCaught(eevee, true)
    await wait(0)
    expect((await app.restart()).idsIn('caught')).toContain('mew')
    await wait(10_000)
    expect((await app.restart()).idsIn('caught')).toEqual(['mew', 'eevee'])
  },
)

describe.each([
  ['corrupt JSON', '{"format":1,"data":[{"crea', 'could not be read'],
  ['the wrong shape', sealed({ mew: true }), 'could not be read'],
  ['a newer format', '{"format":2,"catches":{}}', 'newer Riposte'],
])('%s', (_, text, message) => {
  test('starts empty, is told once and is set aside', async () => {
    const storage = createMemoryStore({ [CAUGHT]: text, [`${CAUGHT}/aside-1`]: 'an earlier one' })
    const app = await launch(storage)
    expect(app.dialogs()).toMatchObject([{ message: expect.stringContaining(message) }])
    await app.roster.setCaught(eevee, true)
    await wait(0)
    expect([1, 2].map((slot) => storage.entries.get(`${CAUGHT}/aside-${slot}`))).toEqual([
      'an earlier one',
      text,
    ])
    const again = await app.restart()
    expect([again.idsIn('caught'), again.dialogs()]).toEqual([['eevee'], []])
  })

  test('is not overwritten while it cannot be set aside', async () => {
    const storage = failing(createMemoryStore({ [CAUGHT]: text }), 'set', 'aside', Infinity)
    const app = await launch(storage)
    await app.roster.setCaught(eevee, true)
    await wait(10_000)
    expect(storage.entries.get(CAUGHT)).toBe(text)
  })
})

test('a bad record costs only itself', async () => {
  const text = sealed([
    catchOf('mew'),
    null,
    { ...catchOf('onix'), level: 'high' },
    catchOf('eevee'),
  ])
  const storage = createMemoryStore({ [CAUGHT]: text })
  expect((await launch(storage)).idsIn('caught')).toEqual(['mew', 'eevee'])
  expect(storage.entries.get(`${CAUGHT}/aside-1`)).toBe(text)
})

test('a failed write is told once and tried again', async () => {
  const app = await launch(failing(withMew(), 'set', CAUGHT, 3))
  await app.roster.setCaught(eevee, true)
  await wait(10_000)
  expect(app.toasts()).toEqual([expect.stringContaining('not saved yet')])
  expect((await app.restart()).idsIn('caught')).toEqual(['mew', 'eevee'])
})

test('a first launch has no data notice', async () => {
  expect((await launch()).documents.memory.getState()).toMatchObject({
    dataVersion: DATA_META.version,
    dataNotice: null,
  })
})

test('a new data version drops only what it no longer has', async () => {
  const [team] = formatOne.teams
  const app = await launch(
    createMemoryStore({
      'riposte/v1/memory': sealed({ dataVersion: 'older' }),
      [CAUGHT]: sealed([catchOf('mew'), catchOf('removed')]),
      'riposte/v1/teams': sealed([
        { ...team, id: 'trimmed', stageId: 'main-9999', slots: ['removed', 'mew', null, null] },
        { ...team, id: 'emptied', slots: ['removed', null, null, null] },
      ]),
    }),
  )
  for (const run of [app, await app.restart()]) {
    expect(run.idsIn('caught')).toEqual(['mew'])
    expect([...run.documents.teams.getState().values()]).toMatchObject([
      { id: 'trimmed', stageId: null, opponentType: 'dragon', slots: [null, 'mew', null, null] },
    ])
    expect(run.documents.memory.getState().dataNotice).toBe(3)
  }
})
