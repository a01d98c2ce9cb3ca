import { creatures } from '../../data/creatures'
import { skills } from '../../data/skills'
import { findStages, skillMatcher } from '../names/matchers'
import { CONTEXT, ids, run } from './helpers'

const formsOf = (number) =>
  creatures.all.filter((creature) => creature.number === number).map(({ id }) => id)

test.each(['en', 'fr'])(
  'in %s, every full name of a creature or its megas finds it first',
  (language) => {
    const missed = creatures.all.flatMap((creature) =>
      [creature, ...creature.megas]
        .flatMap(({ name, nameFr }) => [name, nameFr])
        .filter((name) => {
          const result = run(name, { ...CONTEXT, language })
          return result.creatures[0] !== creature || result.problems.length > 0
        }),
    )
    expect(missed).toEqual([])
  },
)

test.each([
  ['salameche', 'charmander'],
  ['mr mime', 'mr-mime'],
  ['Farfetch’d', 'farfetchd'],
  ['nidoran f', 'nidoran-f'],
  ['nidoran femelle', 'nidoran-f'],
  ['Type: Null', 'type-null'],
  ['type:null', 'type-null'],
  ['Type:0', 'type-null'],
  ['ho-oh', 'ho-oh'],
  ['porygon-z', 'porygon-z'],
  ['alolan nine', 'ninetales-alola-form'],
  ['rotom wa', 'rotom-wash-rotom'],
  ['shiny ray', 'rayquaza-shiny'],
  ['megalucario', 'lucario'],
  ['shayminsky', 'shaymin-sky-forme'],
  ['a-marowak', 'marowak-alola-form'],
  ['Thundurus-T', 'thundurus-therian-forme'],
  ['wglalie', 'glalie-winking'],
  ['smcx', 'charizard-shiny'],
  ['mray', 'rayquaza'],
  ['rotom fire', 'rotom-heat-rotom'],
  ['zard', 'charizard'],
  ['nite', 'dragonite'],
  ['ttar', 'tyranitar'],
  ['pkch', 'pikachu'],
  ['pikahcu', 'pikachu'],
  ['ipkachu', 'pikachu'],
  ['garchomb', 'garchomp'],
  ['dracaufeu shiny', 'charizard-shiny'],
  ['unown ?', 'unown-question'],
  ['Pikachu!', 'pikachu'],
  ['mew two', 'mewtwo'],
])('%s finds %s first', (text, id) => {
  expect(ids(text)[0]).toBe(id)
  expect(run(text).problems).toEqual([])
})

test.each(['pikachu', '16', '016', '#16'])(
  '%s lists the forms of Pikachu and nothing else',
  (text) => {
    expect(ids(text)).toEqual(formsOf(16))
  },
)

test('digits are a list number only as the whole phrase', () => {
  expect(ids('zygarde 10')).toEqual(['zygarde-10-forme'])
  expect(ids('9999')).toEqual([])
})

test.each(['zzzz', 'ピカチュウ', '🔥', 'pika.*[zz]', 'constructor'])('%s finds nothing', (text) => {
  expect(ids(text)).toEqual([])
})

test('a type or skill gives its filter, after the names that begin with it', () => {
  expect(ids('psy')).toEqual(['psyduck', ...ids('type:psychic')])
  expect(ids('feu')).toEqual(expect.arrayContaining(ids('type:fire')))
  expect(ids('feu')[0]).toBe('ninetales')
  expect(ids('shot out')).toEqual(ids('skill:shot-out'))
})

test('a tapped column replaces the ranking', () => {
  const sort = { column: 'no', desc: false }
  expect(ids('char', CONTEXT, { sort, byFit: true })[0]).toBe('charizard')
  expect(ids('char', CONTEXT, { sort, byFit: false })[0]).toBe('charmander')
})

test('skills use the same matcher', () => {
  const first = (text) => skillMatcher().find(text, 'en')[0].name
  expect(['po4', 'bb+', 'tc', 'rock shot alpha'].map(first)).toEqual([
    'Power of 4',
    'Barrier Bash+',
    'Typeless Combo',
    'Rock Shot α',
  ])
  expect(skills.all.filter(({ name }) => first(name) !== name)).toEqual([])
})

test.each([
  ['ex3', 'expert-3'],
  ['EX 3', 'expert-3'],
  ['300', 'main-300'],
  ['037', 'main-37'],
  ['niveau 30', 'main-30'],
  ['mega rayquaza', 'main-300'],
  ['meowth weekly', 'special-6'],
  ['roseus', 'main-241'],
])('the stage search %s finds %s first', (text, id) => {
  expect(findStages(text, 'en')[0].id).toBe(id)
})
