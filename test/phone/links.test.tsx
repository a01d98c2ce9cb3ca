import { screen } from '@testing-library/react-native'

import { renderApp } from '../render-app'

jest.useFakeTimers()

test('a parameter with no value is read as empty', async () => {
  await renderApp('creatures?q')
  expect(screen.getByText('987 of 987')).toBeOnTheScreen()
})

test('a repeated parameter takes its last value', async () => {
  await renderApp('teams/edit?members=mew&members=onix')
  expect(screen.getAllByTestId('slot')[0]).toHaveTextContent(/Onix/)
})

test('an encoded plus sign stays in the query', async () => {
  await renderApp('creatures?q=skill:eject%2B')
  expect(screen.getByLabelText('Remove filter: Eject+')).toBeOnTheScreen()
})
