import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

import { samplePlayer } from '../../dev/sample-player'
import { createMemoryStore } from '../memory-store'
import { renderApp, settle, tap, type } from '../render-app'
import { createServices } from '../services'

jest.useFakeTimers()

/** A phone throws on these, where a browser draws them. */
function strayTexts(node) {
  if (typeof node === 'string') return [node]
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(strayTexts)
}

async function pressSystemBack() {
  if (Platform.OS === 'ios') return tap('Back')
  act(() => DeviceEventEmitter.emit('hardwareBackPress'))
  await settle()
}

test.each([
  ['creatures?q=type:fier%20skill:shot-out%20with:swaps', ['Advanced search'], 'Ranges'],
  ['creatures?q=gra', ['Saved searches'], 'Current search'],
  ['creatures?q=mew', ['Search help'], 'Basics'],
  ['creatures/charizard', ['All skills'], 'Skills'],
  ['finder?stage=main-300', ['Build team from top 4'], 'Total effective power'],
  ['stages/event-5', [], 'Disruptions'],
  ['skills/burn', [], 'Skill levels'],
  ['teams', [], 'S rank run 1'],
  ['stages/nowhere', [], 'Page not found'],
])('riposte://%s has all its text inside Text', async (link, taps, landmark) => {
  await renderApp(link, createServices({ storage: createMemoryStore(samplePlayer(1, 3)) }))
  for (const name of taps) await tap(name)
  expect(screen.getByText(landmark)).toBeOnTheScreen()
  expect([screen.toJSON()].flat().flatMap(strayTexts)).toEqual([])
})

test('going back from unsaved edits asks first', async () => {
  await renderApp('teams')
  await tap('Create')
  await type('Name', 'Draft')
  await pressSystemBack()
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  await (Platform.OS === 'android' ? pressSystemBack() : tap('Keep editing'))
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Draft')

  await pressSystemBack()
  await tap('Discard')
  expect(screen.getByText('No team yet')).toBeOnTheScreen()
})

test('the notice of a data update shows once', async () => {
  const storage = createMemoryStore({
    'riposte/v1/memory': '{"format":1,"data":{"dataVersion":"older"}}',
  })
  const app = await renderApp('teams', createServices({ storage }))
  expect(screen.getByText('Game data updated')).toBeOnTheScreen()
  await tap('OK')
  await app.restart('teams')
  expect(screen.queryByText('Game data updated')).toBeNull()
})
