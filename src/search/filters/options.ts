import { CLEARS_LABELS, HAZARD_LABELS, ROLE_LABELS, STATUS_LABELS } from '../../data/terms'
import { TYPES } from '../../data/type-chart'
import { TYPE_IDS, type TypeId } from '../../types/game'
import type { Localized, Named } from '../../types/language'
import type { Option, Subject } from './filter'

export function text(en: string, fr = en): Localized {
  return { en, fr }
}

export function optionsFrom<Value extends string>(
  labels: Record<Value, Localized>,
  extra: (value: Value) => Partial<Option> = () => ({}),
): Option[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
    ...extra(value),
  }))
}

export function namedOption(value: string, named: Named, type: TypeId): Option {
  return { value, label: text(named.name, named.nameFr), type }
}

export function typeOptions(): Option[] {
  return TYPE_IDS.map((type) => namedOption(type, TYPES[type], type))
}

export const TRAITS: (Option & { holds: (subject: Subject) => boolean })[] = [
  {
    value: 'caught',
    label: text('Caught', 'Capturé'),
    negatedLabel: text('Not caught', 'Non capturé'),
    aliases: ['owned', 'capturée', 'attrapé'],
    holds: ({ caught }) => caught !== undefined,
  },
  {
    value: 'favourite',
    label: text('Favourite', 'Favori'),
    aliases: ['favorite', 'starred'],
    holds: ({ favourite }) => favourite,
  },
  {
    value: 'mega',
    label: text('Can mega-evolve', 'Peut méga-évoluer'),
    holds: ({ creature }) => creature.canMega,
  },
  {
    value: 'swappable',
    label: text('Has swap skills', 'Talent échangeable'),
    aliases: ['échangeable'],
    holds: ({ creature }) => creature.swapSkillIds.length > 0,
  },
  {
    value: 'farmable',
    label: text('Farmable skill', 'Talent à farmer'),
    holds: ({ creature }) => creature.skillFarmable,
  },
]

const HAZARD_ALIASES = {
  rock: ['roche'],
  block: ['metal'],
  barrier: [],
  cloud: [],
  foreign: ['non-soutien', 'étranger'],
}
const STATUS_ALIASES = {
  burned: ['brûlé'],
  frozen: ['gelé'],
  asleep: ['endormi'],
  spooked: ['effrayé', 'apeuré'],
  paralyzed: ['paralysé', 'paralysed', 'paralyze'],
  poisoned: ['empoisonné'],
}

const ROLE_WORDS_FR = {
  burst: 'dégâts',
  combo: 'combo',
  clear: 'retrait',
  convert: 'conversion',
  status: 'statut',
  delay: 'retard',
  streak: 'série',
  tally: 'décompte',
  drain: 'drain',
  eraseOwn: 'effacement',
  megaBoost: 'méga',
  cheer: 'encouragement',
  gamble: 'hasard',
  provoke: 'provocation',
  luck: 'chance',
}

export function hazardOptions(): Option[] {
  return optionsFrom(HAZARD_LABELS, (hazard) => ({
    aliases: HAZARD_ALIASES[hazard],
    chip: CLEARS_LABELS[hazard],
  }))
}

export function statusOptions(): Option[] {
  return optionsFrom(STATUS_LABELS, (status) => ({ aliases: STATUS_ALIASES[status] }))
}

export function roleOptions(): Option[] {
  return optionsFrom(ROLE_LABELS, (role) => ({ aliases: [ROLE_WORDS_FR[role]] }))
}
