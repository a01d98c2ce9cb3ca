// React, NativeWind and the gesture library report misuse on the console, so any output fails the test.
const CONSOLE_METHODS = ['log', 'warn', 'error']

beforeEach(() => {
  for (const method of CONSOLE_METHODS) jest.spyOn(console, method).mockClear()
})

afterEach(() => {
  for (const method of CONSOLE_METHODS) expect(console[method]).not.toHaveBeenCalled()
})
