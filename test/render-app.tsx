import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { App } from '../src/App'
import { createServices } from './services'

/** In rounds, because a render sets the timers of the next only once `act` has ended. */
export async function settle() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(100))
}

/** Starts the whole app, under fake timers, optionally from a link. */
export async function renderApp(link = undefined, services = createServices()) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link ? `riposte://${link}` : null)
  render(<App services={services} />)
  await settle()
  await settle()
  return {
    services,
    restart(nextLink = undefined) {
      screen.unmount()
      return renderApp(nextLink, services)
    },
  }
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0])
  await settle()
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await settle()
}
