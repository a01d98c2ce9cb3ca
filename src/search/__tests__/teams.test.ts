import { createTeamSearch } from '../teams'

const find = createTeamSearch(
  [
    {
      name: 'Été 🔥',
      opponentType: 'dragon',
      stageId: 'main-300',
      slots: ['charizard', null, null, null],
    },
    { name: 'Weeding', opponentType: 'grass', stageId: null, slots: [null, 'scizor', null, null] },
  ],
  'en',
)

test.each([
  ['ete', ['Été 🔥']],
  ['🔥', ['Été 🔥']],
  ['300', ['Été 🔥']],
  ['rayq', ['Été 🔥']],
  ['dragon', ['Été 🔥']],
  ['zard', ['Été 🔥']],
  ['sciz grass', ['Weeding']],
  ['mewtwo', []],
  ['', ['Été 🔥', 'Weeding']],
])('"%s" finds %j', (text, names) => {
  expect(find(text).map(({ name }) => name)).toEqual(names)
})
