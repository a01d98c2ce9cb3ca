import { megas } from '../../data/creatures'
import { skills } from '../../data/skills'
import { getStageDetail } from '../../data/stage-details'
import { stages } from '../../data/stages'
import { run } from '../../search/__tests__/helpers'
import { describeDisruptions } from '../describe-disruptions'
import { describeMega } from '../describe-mega'
import { describeSkill } from '../describe-skill'
import { farmReason, limitOf, stageFacts } from '../describe-stage'
import { DICTIONARIES } from '../dictionaries'

const { en, fr } = DICTIONARIES

const disruptionsOf = (stage, t) =>
  describeDisruptions(getStageDetail(stage), t).flatMap(({ sentences }) =>
    sentences.map(({ text }) => text),
  )
const factsOf = (stage, t) =>
  stageFacts(stage, getStageDetail(stage), t).flatMap(({ lines }) => lines)

function everyText(t) {
  return [
    ...skills.all.flatMap((skill) =>
      [1, 2, 3, 4, 5].map((level) => describeSkill(skill, t, level)),
    ),
    ...megas.all.flatMap((mega) => [
      describeMega(mega, t),
      t.megas.speed(mega.icons, mega.maxSpeedups),
    ]),
    ...stages.all.map((stage) => limitOf(stage, t)),
    ...stages.all.filter((stage) => stage.coinFarm).map((stage) => farmReason(stage, t)),
    ...stages.all
      .filter(getStageDetail)
      .flatMap((stage) => [...disruptionsOf(stage, t), ...factsOf(stage, t)]),
  ]
}

const GAP_OR_RAW_ID =
  /^$|^[\s,.a-z]| {2}| [,.]|\s$|\(\)|undefined|null|NaN|object|[a-z][A-Z]|foreign|-booster|max-level/

describe.each([
  ['en', 'rock|block|barrier|cloud|icon|coin|move|second|cell|disruption|speedup|heart|jewel|rank'],
  [
    'fr',
    'rocher|bloc|barrière|nuage|icône|pièce|coup|seconde|case|entrave|accélérateur|cœur|rang|copie',
  ],
])('in %s', (language, nouns) => {
  const texts = [...new Set(everyText(DICTIONARIES[language]))]

  test('no text of a skill, mega or stage has a gap or a raw id', () => {
    expect(texts.length).toBeGreaterThan(1000)
    expect(texts.filter((text) => GAP_OR_RAW_ID.test(text))).toEqual([])
  })

  test('every count agrees with its noun', () => {
    const counted = new RegExp(
      `(\\d[\\d,\u00a0]*) (?:non-support )?(?:${nouns})(s?)(?![a-zé])`,
      'g',
    )
    const wrong = texts.filter((text) =>
      [...text.matchAll(counted)].some(([, figure, s]) => (figure === '1') === (s === 's')),
    )
    expect(wrong).toEqual([])
  })

  test('the examples of the help page find creatures', () => {
    const examples = DICTIONARIES[language].search.basics.flatMap((topic) => topic.examples)
    expect(
      examples.filter((text) => run(text).problems.length > 0 || run(text).creatures.length === 0),
    ).toEqual([])
  })
})

test.each([
  ['rock-break-plus', 1, 'Removes 3 rocks.', 'Retire 3 rochers.'],
  [
    'power-of-4',
    5,
    'On a match of 4, deals ×3.6 damage.',
    'Sur un alignement de 4, inflige des dégâts ×3,6.',
  ],
  [
    'swap',
    1,
    'Turns 1 rock or block into 1 copy of itself.',
    'Transforme 1 rocher ou bloc en 1 copie de lui-même.',
  ],
  [
    'shot-out',
    5,
    'Removes 2 non-support icons. The match also deals ×8 damage.',
    'Retire 2 intrus. L’alignement inflige aussi des dégâts ×8.',
  ],
  [
    'fearless',
    1,
    'Against Ghost foes, Normal attacks deal ×4 for the rest of the combo.',
    'Contre un adversaire Spectre, les attaques Normal infligent ×4 jusqu’à la fin du combo.',
  ],
])('%s at skill level %i', (id, level, ...texts) => {
  expect([en, fr].map((t) => describeSkill(skills.get(id), t, level))).toEqual(texts)
})

test('identical waves are merged', () => {
  expect(disruptionsOf(stages.get('main-300'), en).slice(2)).toEqual([
    'Every 2 moves, adds 6 barriers.',
    'After 1 disruption, goes to phase 2.',
    'Every 2 moves, adds 6 blocks.',
    'After 1 disruption, goes to phase 1.',
  ])
})

test('a board that no source describes is never called clear', () => {
  const undescribed = stages.all.filter((stage) => getStageDetail(stage)?.opening === null)
  expect(new Set(undescribed.map((stage) => disruptionsOf(stage, en)[0]))).toEqual(
    new Set([en.disruptions.unknownBoard]),
  )
})

test('a 3DS figure stands beside the mobile one, in the units of a timed stage', () => {
  expect(factsOf(stages.get('expert-3'), en).slice(0, 3)).toEqual([
    '1%, +2% per 3 seconds left',
    '3DS: 1%, +3% per 3 seconds left',
    '60 seconds left',
  ])
})
