import { screen } from '@testing-library/react-native'

import { samplePlayer } from '../../dev/sample-player'
import { createMemoryStore } from '../memory-store'
import { renderApp, tap } from '../render-app'
import { createServices } from '../services'

jest.useFakeTimers()
// The test renderer creates no native views, so the sheet's scroll view has no node handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }))

const renderWithOneTeam = (link) =>
  renderApp(link, createServices({ storage: createMemoryStore(samplePlayer(3, 1)) }))

test('the type sheet changes the opponent of the Finder', async () => {
  await renderApp('finder?type=grass')
  await tap('Change')
  await tap('Ghost')
  expect(screen.getByTestId('opponent')).toHaveTextContent(/Opponent’s typeGhost/)
})

test('the team menu deletes a team without a swipe', async () => {
  await renderWithOneTeam('teams')
  await tap('Actions for S rank run 1')
  await tap('Delete')
  expect(screen.getByText('No team yet')).toBeOnTheScreen()
})

test('adding a creature to a full team offers to replace a member', async () => {
  await renderWithOneTeam('creatures/mew')
  await tap('Add to team')
  await tap('S rank run 1')
  expect(screen.getByText('Replace a member')).toBeOnTheScreen()
})
