import { stages } from '../../data/stages'
import { splitName } from '../names'
import { foeOf, stagePlace } from '../stage-names'

test.each([
  ['Type: Null', 'Type: Null', null],
  ['Pikachu (Costume Léviator chromatique)', 'Pikachu', 'Costume Léviator chromatique'],
])('%s splits into species and form', (name, species, form) => {
  expect(splitName(name)).toEqual({ species, form })
})

test.each([
  ['main-300', 'en', 'Stage 300 · Roseus Center', 'Mega Rayquaza'],
  ['main-37', 'fr', 'Niveau 37 · Isla Asul', 'Meowth'],
  ['expert-3', 'fr', 'EX3', 'Lucario'],
  ['special-6', 'fr', 'Hebdomadaire', 'Meowth'],
])('%s in %s is %s', (id, language, place, foe) => {
  expect(stagePlace(stages.get(id), language)).toBe(place)
  expect(foeOf(stages.get(id)).name).toBe(foe)
})
