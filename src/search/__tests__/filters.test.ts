import { creatures } from '../../data/creatures'
import { ENTRIES, findKey, KEYS, getVocabulary } from '../filters/vocabulary'
import { matchedSwaps } from '../subject'
import { CONTEXT, contextWith, ids, run } from './helpers'

test.each([
  ['vs:300 clears:barrier', 12],
  ['skill:"shot out"', 6],
  ['skill:"shot out" with:swaps', 18],
  ['vs:grass', 249],
  ['vs:grass atk>=130', 14],
  ['is:mega', 59],
  ['is:swappable', 314],
  ['is:caught', 0],
  ['is:favourite', 0],
  ['-is:caught', 987],
])('%s gives %i', (text, count) => {
  expect(ids(text)).toHaveLength(count)
})

test('Fire with Pyre', () => {
  expect(ids('type:fire skill:pyre')).toEqual([
    'torchic',
    'combusken',
    'fennekin-winking',
    'delphox',
  ])
})

test.each([
  ['type:fire,water', 'type:fire or type:water'],
  ['type:fire,water', 'TYPE : Feu, Eau'],
  ['type:fire,water', 'type:feu OU type:eau'],
  ['type:dark', 'type:tenebres'],
  ['-type:fire', 'type!=fire'],
  ['atk>=120', 'attaque >= 120'],
  ['atk>=120', 'atk:>=120'],
  ['atk>=120', 'atk≥120'],
  ['atk:100..130', 'atk>99 atk<131'],
  ['atk:100..130', 'atk: 130 .. 100'],
  ['no:1,4', 'no=1 or no=4'],
  ['skill:"shot out",pyre', 'talent:« Shot Out »,“pyre”'],
  ['skill:"shot out"', 'skill:‘shot out’'],
  ['skill:mega-boost-plus', 'skill:"Mega Boost+"'],
  ['vs:300', 'vs:dragon'],
  ['vs:ex3', 'contre:combat'],
  ['vs:mewtwo', 'vs:psychic'],
  ['vs:"mega mewtwo x"', 'vs:fighting'],
  ['vs:grass vs:steel', 'type:fire'],
  ['clears:rock', 'retire:rochers'],
  ['inflicts:burned', 'inflige:brulure'],
  ['role:megaBoost', 'rôle:mega-boost'],
  ['upto:700', 'from:main'],
  ['type:ice is:mega or type:fire', '(type:ice is:mega) or type:fire'],
  ['-(type:ice or type:fire)', '-type:ice -type:fire'],
  ['rotom type:fire heat', 'type:fire rotom heat'],
  ['pikachu (winking)', 'pikachu winking'],
])('%s equals %s', (one, other) => {
  expect(run(other).problems).toEqual([])
  expect(ids(one).length).toBeGreaterThan(0)
  expect(ids(other)).toEqual(ids(one))
})

test('each + of a skill counts', () => {
  const skillsFound = (text) => [
    ...new Set(run(text).creatures.map((creature) => creature.skillId)),
  ]
  expect(['skill:eject', 'skill:eject+', 'skill:eject++'].map(skillsFound)).toEqual([
    ['eject'],
    ['eject-plus'],
    ['eject-plus-plus'],
  ])
})

test('a combo skill for any type boosts each type', () => {
  expect(ids('boosts:fire')).toEqual(expect.arrayContaining(ids('skill:pyre,typeless-combo')))
  expect(ids('boosts:fire skill:big-wave')).toEqual([])
})

test('the roster filters read what the player recorded', () => {
  const context = contextWith({
    caught: [
      { creatureId: 'charizard', level: 12, skillLevel: 5, swappedSkillId: 'unity-power' },
      { creatureId: 'mew' },
    ],
    favourites: ['eevee'],
  })
  expect(ids('is:favourite', context)).toEqual(['eevee'])
  expect(ids('level>10 skilllevel:5', context)).toEqual(['charizard'])
  expect(ids('level!=12', context)).toEqual(['mew'])
  expect(ids('skill:unity-power', context)).toContain('charizard')
  expect(ids('skill:burn', context)).not.toContain('charizard')
  expect(ids('skill:burn with:swaps', context)).toContain('charizard')
  expect(ids('sort:-caught', context).slice(0, 3)).toEqual(['charizard', 'mew', 'bulbasaur'])
})

test('swaps are offered, and a row names the one that matched', () => {
  expect(run('skill:"shot out"').swapGain).toBe(12)
  const { query } = run('skill:"shot out" with:swaps')
  expect(matchedSwaps(query, creatures.get('rayquaza'), undefined).map(({ id }) => id)).toEqual([
    'shot-out',
  ])
  expect(matchedSwaps(query, creatures.get('grotle'), undefined)).toEqual([])
})

test('ties go by number, then form, in both directions', () => {
  expect(ids('no:1..2 sort:-no')).toEqual(['ivysaur', 'bulbasaur', 'bulbasaur-winking'])
  expect(ids('atk:140 sort:-atk')).toEqual(ids('atk:140'))
})

test('names sort in the language shown, accents aside', () => {
  const french = run('évoli or zorua or dracaufeu -chromatique -costume sort:name', {
    ...CONTEXT,
    language: 'fr',
  })
  expect(french.creatures.map((creature) => creature.nameFr)).toEqual([
    'Dracaufeu',
    'Évoli',
    'Zorua',
  ])
})

describe.each(KEYS)('%s', (key) => {
  const { aliases, label, examples, options } = ENTRIES[key]

  test('owns its spellings, and has examples that work', () => {
    expect(new Set([key, label.en, label.fr, ...aliases].map(findKey))).toEqual(new Set([key]))
    for (const option of options?.() ?? []) {
      for (const text of [option.label.en, option.label.fr, ...(option.aliases ?? [])]) {
        expect(getVocabulary(key).exact(text)).toBe(option)
      }
    }
    expect(examples.flatMap(Object.values).flatMap((text) => run(text).problems)).toEqual([])
  })
})
