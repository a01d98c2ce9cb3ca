import { createMemoryStore } from '../../../../test/memory-store'
import { createPickedFile, launch } from '../../../../test/services'
import { creatures } from '../../../data/creatures'
import formatOne from '../../stores/__tests__/format-1.json'

jest.useFakeTimers({ now: new Date('2027-01-06T10:00:00.000Z') })

const EXPORT = {
  ...formatOne,
  memory: undefined,
  app: 'riposte',
  format: 1,
  exportedAt: new Date().toISOString(),
}
const flush = () => jest.advanceTimersByTimeAsync(0)

async function playerWithOnix() {
  const app = await launch()
  await app.roster.setCaught(creatures.get('onix'), true)
  app.roster.editCatch(creatures.get('onix'), { level: 9, skillLevel: 4 })
  await flush()
  return app
}

async function restore(app, text, confirm = true) {
  app.services.files.pick = async () => createPickedFile(text)
  void app.backup.restore()
  await flush()
  const [shown] = app.dialogs()
  app.feedback.getState().dialogs[0].answer(confirm)
  await flush()
  return shown
}

async function importCsv(app, content) {
  app.services.files.pick = async () => content && createPickedFile(content)
  await app.csvImport.getState().importCsv()
}

test('a restore shows what the file holds, and exporting again gives the same data', async () => {
  const app = await playerWithOnix()
  const { message } = await restore(app, JSON.stringify(EXPORT))
  expect(message).toContain('2 catches, 1 favourite, 1 team and 1 saved search')

  const again = await app.restart()
  await again.backup.exportData()
  const [fileName, text] = again.services.files.shareJson.mock.calls[0]
  expect(fileName).toBe('riposte-2027-01-06.json')
  expect(JSON.parse(text)).toEqual({ ...EXPORT, dataVersion: expect.any(String) })
  expect(again.services.storage.entries.has('riposte/v1/restore')).toBe(false)
})

test.each([
  ['declined', JSON.stringify(EXPORT), 'replaces all'],
  ['cut short', JSON.stringify(EXPORT).slice(0, 200), 'not a whole Riposte export'],
  ['newer', JSON.stringify({ ...EXPORT, format: 2 }), 'newer Riposte'],
  ['damaged in one record', JSON.stringify({ ...EXPORT, teams: [{ id: 1 }] }), 'damaged'],
  ['missing a part', JSON.stringify({ ...EXPORT, caught: undefined }), 'damaged'],
])('a restore that is %s changes nothing', async (_, text, message) => {
  const app = await playerWithOnix()
  expect((await restore(app, text, false)).message).toContain(message)
  expect([app.idsIn('caught'), app.idsIn('favourites')]).toEqual([['onix'], []])
})

test('a restore that cannot be written at all changes nothing', async () => {
  const app = await playerWithOnix()
  app.services.storage.before = () => Promise.reject(new Error('Disk full'))
  await restore(app, JSON.stringify(EXPORT))
  expect(app.toasts()).toEqual([expect.stringContaining('Nothing has changed')])
  expect(app.idsIn('caught')).toEqual(['onix'])
})

test('a restore cut off half way is completed at the next launch, and later changes stay', async () => {
  const app = await playerWithOnix()
  app.services.storage.before = async (_, key) => key.endsWith('teams') && new Promise(() => {})
  await restore(app, JSON.stringify(EXPORT))
  await app.roster.setCaught(creatures.get('eevee'), true)
  await flush()

  const again = await app.restart()
  expect(again.idsIn('teams')).toEqual([formatOne.teams[0].id])
  expect(again.idsIn('caught')).toEqual(['charizard', 'mew', 'eevee'])
})

test('no export is made while a collection is unread', async () => {
  const storage = createMemoryStore()
  storage.before = async (_, key) => key.endsWith('caught') && Promise.reject(new Error('Busy'))
  const app = await launch(storage)
  await app.backup.exportData()
  expect(app.services.files.shareJson).not.toHaveBeenCalled()
  expect(app.toasts()).toContainEqual(expect.stringContaining('export could not be made'))
})

test('an import keeps the levels that it leaves empty, and Undo puts everything back', async () => {
  const app = await playerWithOnix()
  const before = app.documents.caught.getState()
  await importCsv(app, Buffer.from('Numéro;Nom;Niveau;SL\n;Onix;;2\n4;Salamèche;;', 'latin1'))
  expect(app.toasts()).toEqual(['2 imported, 0 skipped'])
  expect([...app.documents.caught.getState().values()]).toMatchObject([
    { creatureId: 'onix', level: 9, skillLevel: 2 },
    { creatureId: 'charmander', level: 1, skillLevel: 1 },
  ])
  app.feedback.getState().toasts[0].undo()
  expect(app.documents.caught.getState()).toEqual(before)
})

test.each([
  ['UTF-16', Buffer.from('\ufeff4,7,2', 'utf16le')],
  ['over 2 MB', Buffer.alloc(2 * 1024 * 1024 + 1, '4\n')],
])('a file that is %s is not readable', async (cause, content) => {
  const app = await playerWithOnix()
  await importCsv(app, content)
  expect(app.dialogs()).toEqual([
    { title: 'File not readable', message: expect.stringContaining(cause) },
  ])
  expect(app.idsIn('caught')).toEqual(['onix'])
})

test('cancelling the picker says nothing', async () => {
  const app = await launch()
  await importCsv(app, null)
  expect([app.toasts(), app.dialogs()]).toEqual([[], []])
})
