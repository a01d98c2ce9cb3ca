import { execSync } from 'node:child_process'

test('the shell search answers each line with one line of JSON', () => {
  const output = execSync('npm run -s search', {
    input: 'rotom fire\r\neevee type:fier\n',
    encoding: 'utf8',
  })
  expect(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { ids: ['rotom-heat-rotom'], problems: [] },
    { ids: ['eevee'], problems: ['“type:fier” has an unknown value. Try type:fire'] },
  ])
})
