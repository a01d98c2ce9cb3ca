import { waitForStableDom } from '../../scripts/browser/wait-for-stable-dom'
import { DICTIONARIES } from '../../src/i18n/dictionaries'
import { chooseFile, seed, tap, type } from './actions'

const openForm = (page, t) => tap(page, t.search.advanced)
const csv = (text) => ({ name: 'catches.csv', mimeType: 'text/csv', buffer: Buffer.from(text) })
const FILTERED = '/creatures?q=vs:grass atk>=130'
const TEAM = '/teams/edit?stage=main-300&members=charizard,,kyurem-white-kyurem,xerneas'

/** Every screen and state: where it starts, and the taps that lead to it. */
export const SCENES = {
  creatures: { path: '/' },
  'creatures, filtered': {
    path: FILTERED,
    act: (page, t) => page.getByText(t.creatures.columns.atk, { exact: true }).click(),
  },
  'creatures, suggestions': { path: '/', act: (page) => type(page, 'gra') },
  'creatures, bad term': { path: '/', act: (page) => type(page, 'type:fier skill:"shot out"') },
  'creatures, no match': { path: '/creatures?q=is:mega is:favourite atk:85' },
  'creatures, long names': { path: '/creatures?q=pikachu costume&banner=placeholder' },
  form: { path: FILTERED, act: openForm },
  'form, unfolded': {
    path: '/creatures?q=role:combo type:fire,ice (is:mega or atk>100) skill:pyre',
    act: openForm,
  },
  'form, skill picker': {
    path: FILTERED,
    async act(page, t) {
      await openForm(page, t)
      await tap(page, t.search.anyOf(163))
      await tap(page, /^5 Up/, 'checkbox')
    },
  },
  'form, opponent picker': {
    path: '/',
    async act(page, t) {
      await openForm(page, t)
      await tap(page, t.stages.typeOrStage)
    },
  },
  'saved searches': {
    path: FILTERED,
    stored: {
      'riposte/v1/recentSearches': '{"format":1,"data":["vs:300 clears:barrier","zard"]}',
      'riposte/v1/savedSearches':
        '{"format":1,"data":[{"id":"1","name":"Shot Out","query":"skill:shot-out with:swaps","createdAt":"2027-01-01T00:00:00.000Z"}]}',
    },
    act: (page, t) => tap(page, t.search.savedSearches),
  },
  'search help': { path: '/', act: (page, t) => tap(page, t.search.help) },
  'finder, first run': { path: '/finder?banner=consent' },
  'finder, type': { path: '/finder?type=dark' },
  'finder, stage': { path: '/finder?stage=main-300' },
  'finder, only caught': {
    path: '/finder?type=grass',
    act: (page) => page.getByRole('switch').click(),
  },
  'finder, type sheet': {
    path: '/finder?type=grass',
    act: (page, t) => tap(page, t.common.change),
  },
  creature: { path: '/creatures/charizard' },
  'creature, no stage': { path: '/creatures/pikachu-graduate' },
  'creature, long name': { path: '/creatures/pikachu-shiny-gyarados-costume' },
  'creature, add to team': {
    path: '/creatures/mew',
    needsPlayer: true,
    act: (page, t) => tap(page, t.teams.addTo),
  },
  'creature, full team': {
    path: '/creatures/mew',
    needsPlayer: true,
    async act(page, t) {
      await tap(page, t.teams.addTo)
      await tap(page, /^S rank run 1 /)
    },
  },
  stages: { path: '/stages' },
  'stages, coin farms': { path: '/stages', act: (page) => page.getByRole('switch').click() },
  'stages, areas': { path: '/stages', act: (page, t) => tap(page, t.stages.allAreas) },
  'stage 37': { path: '/stages/main-37' },
  'stage 300': { path: '/stages/main-300' },
  'stage EX3': { path: '/stages/expert-3' },
  'stage, event': { path: '/stages/event-5' },
  'stage, special': { path: '/stages/special-6' },
  skills: { path: '/skills' },
  'skill, by swap': { path: '/skills/unity-power' },
  'skill, no holder': { path: '/skills/good-luck' },
  teams: { path: '/teams' },
  'teams, menu': {
    path: '/teams',
    needsPlayer: true,
    act: (page, t) => tap(page, t.teams.actionsFor('S rank')),
  },
  'teams, deleted': {
    path: '/teams',
    needsPlayer: true,
    async act(page, t) {
      await tap(page, t.teams.actionsFor('S rank'))
      await tap(page, t.common.delete)
    },
  },
  'editor, errors': { path: '/teams/edit', act: (page, t) => tap(page, t.common.save) },
  editor: { path: TEAM },
  'editor, duplicate': {
    path: TEAM,
    async act(page, t) {
      await tap(page, t.teams.slot(2))
      await tap(page, /^Xerneas/)
    },
  },
  'editor, leaving': {
    path: TEAM,
    async act(page, t) {
      await tap(page, t.teams.removeOpponent)
      await tap(page, t.common.back)
    },
  },
  more: { path: '/more' },
  'more, imported': {
    path: '/more',
    act: (page, t) => chooseFile(page, t.more.importCsv, csv('4,7,2\n9999,1\n16,max')),
  },
  'more, unreadable': {
    path: '/more',
    act: (page, t) => chooseFile(page, t.more.importCsv, csv('name\nMew')),
  },
  'not found': { path: '/creatures/missing' },
}

/** Loads `scene` with `storageEntries` in storage, and waits for its deferred rows to render. */
export async function openScene(page, scene, language, storageEntries) {
  await seed(page, { ...storageEntries, ...scene.stored })
  await page.goto(scene.path)
  await page.getByRole('button').first().waitFor()
  await scene.act?.(page, DICTIONARIES[language])
  await waitForStableDom(page)
}
