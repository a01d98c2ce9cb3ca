import { act, screen } from '@testing-library/react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { renderApp, settle, tap, type } from '../render-app'
import { createPickedFile } from '../services'

jest.useFakeTimers()

const rows = (kind = 'creature') => screen.queryAllByTestId(`${kind}-row`)
const stored = ({ services }, name) =>
  JSON.parse(services.storage.entries.get(`riposte/v1/${name}`)).data

test('1. the first launch fills the list, with no banner or error', async () => {
  const { services } = await renderApp()
  expect(screen.getByText('987 of 987')).toBeOnTheScreen()
  expect(rows()[0]).toHaveTextContent(/Bulbasaur/)
  expect(screen.getByTestId('banner')).toBeEmptyElement()
  expect(services.device.hideSplash).toHaveBeenCalled()
})

test('2. Advanced search lists Fire creatures with one skill, and shows a chip for each', async () => {
  await renderApp()
  await tap('Advanced search')
  await tap('Fire', 'checkbox')
  await tap('Any of 163')
  await type('Search skills', 'pyre')
  await tap('Pyre', 'checkbox')
  await tap('Done · 4 creatures')
  await tap('Apply · 4 creatures')
  expect(rows()).toHaveLength(4)
  expect(screen.getAllByLabelText(/^Remove filter: (Fire|Pyre)$/)).toHaveLength(2)
})

test('3. a search with no match offers Reset', async () => {
  await renderApp('creatures?q=type:fire%20skill:big-wave')
  expect(screen.getByText('No creature matches these filters')).toBeOnTheScreen()
  await tap('Reset')
  expect(screen.getByText('987 of 987')).toBeOnTheScreen()
})

test('4 and 5. the Finder lists counters, and says when none is caught', async () => {
  await renderApp()
  await tap('Finder', 'tab')
  await tap('Grass')
  expect(rows('power')[1]).toHaveTextContent(/Reshiram.*290max 145 × 2/)
  await tap('Only caught', 'switch')
  expect(screen.getByText('You have no caught creature that is strong here.')).toBeOnTheScreen()
})

test('6. a favourite survives a restart', async () => {
  const app = await renderApp('creatures/eevee')
  await tap('Favourite: Eevee', 'checkbox')
  await app.restart()
  await tap('Favourites', 'radio')
  expect(rows()).toHaveLength(1)
  expect(screen.getByLabelText('Favourite: Eevee')).toBeChecked()
})

test('7. a level above the maximum is saved as the maximum', async () => {
  const app = await renderApp('creatures/ivysaur')
  await tap('Caught', 'switch')
  await type('Level', '20')
  expect(stored(app, 'caught')).toMatchObject([{ creatureId: 'ivysaur', level: 15 }])
})

test('8. a creature cannot join a team twice', async () => {
  await renderApp('teams/edit?members=ivysaur')
  await tap('Slot 2')
  await tap('Ivysaur')
  expect(screen.getByText('Already in this team')).toBeOnTheScreen()
  await tap('Back')
  expect(screen.getAllByTestId('slot')[1]).toHaveTextContent(/Choose a creature/)
})

test('9 and 10. a saved team survives a restart, and comes back after a delete is undone', async () => {
  const slots = ['glalie', 'kyurem', 'xerneas', 'articuno']
  const app = await renderApp(`teams/edit?stage=main-300&members=${slots}`)
  await type('Name', ' Boss 12 ')
  await tap('Save')
  expect(rows('team')).toHaveLength(1)
  const saved = stored(app, 'teams')
  expect(saved).toMatchObject([
    { name: 'Boss 12', stageId: 'main-300', opponentType: 'dragon', slots },
  ])

  await app.restart('teams')
  const { props } = screen.UNSAFE_getByType(Swipeable)
  act(() => {
    props.onSwipeableOpenStartDrag('left')
    props.onSwipeableOpen('left')
  })
  await settle()
  expect(screen.getByText('No team yet')).toBeOnTheScreen()
  await tap('Undo')
  expect(stored(app, 'teams')).toEqual(saved)
  await tap('Boss 12')
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Boss 12')
})

test('11. a special stage has no detail', async () => {
  await renderApp('stages')
  await type('Search stages', 'meowth weekly')
  await tap('Meowth')
  expect(screen.getByText('No detail for this stage')).toBeOnTheScreen()
})

test('12. a CSV file marks its creatures caught', async () => {
  const app = await renderApp('more')
  app.services.files.pick = async () => createPickedFile('number,level\n1,5\n4,7\n16,9\n9999,1')
  await tap('Import catches from CSV')
  expect(screen.getByText('3 imported, 1 skipped')).toBeOnTheScreen()
  expect(stored(app, 'caught').map(({ creatureId }) => creatureId)).toEqual([
    'bulbasaur',
    'charmander',
    'pikachu',
  ])
})
