import once from 'lodash/once'

import { skills } from '../../data/skills'
import { STAGE_KIND_LABELS } from '../../data/terms'
import { strengthsOf } from '../../data/type-chart'
import { catchStagesOf } from '../../lib/appearances'
import { HIGHEST_LEVEL, MAX_SKILL_LEVEL, MIN_LEVEL } from '../../lib/levels'
import { hazardsClearedBy } from '../../lib/skill-rules'
import { TYPE_IDS } from '../../types/game'
import type { ChoiceFilter, NumberFilter } from './filter'
import {
  hazardOptions,
  optionsFrom,
  roleOptions,
  statusOptions,
  text,
  TRAITS,
  typeOptions,
} from './options'

const choiceFilters = {
  type: {
    aliases: [],
    label: text('Type'),
    help: text('Has any of these types.', 'A l’un de ces types.'),
    examples: [text('type:fire,water', 'type:feu,eau')],
    picks: 'any',
    options: once(typeOptions),
    valuesOf: ({ creature }) => [creature.type],
  },
  vs: {
    aliases: ['against', 'contre'],
    label: text('Strong against', 'Fort contre'),
    chipLead: text('Strong vs', 'Fort contre'),
    help: text(
      'Deals ×2 to a type, a stage or a creature. Use it twice to cover two opponents.',
      'Inflige ×2 à un type, un niveau ou une créature. Répétez-le pour deux adversaires.',
    ),
    examples: [
      text('vs:grass', 'contre:plante'),
      text('vs:300'),
      text('vs:ex3'),
      text('vs:mewtwo'),
    ],
    picks: 'all',
    options: once(typeOptions),
    valuesOf: ({ creature }) => strengthsOf(creature.type),
  },
  skill: {
    aliases: ['talent'],
    label: text('Skill', 'Talent'),
    help: text(
      'Has any of these skills. Each + counts.',
      'A l’un de ces talents. Chaque + compte.',
    ),
    examples: [
      text('skill:"shot out",pyre', 'talent:"shot out",pyre'),
      text('skill:eject+', 'talent:eject+'),
    ],
    picks: 'any',
    reads: ['skills'],
    options: once(() => skills.all.map(({ id, name }) => ({ value: id, label: text(name) }))),
    valuesOf: (subject) => subject.skills.map((skill) => skill.id),
  },
  is: {
    aliases: ['est'],
    label: text('Traits', 'Particularités'),
    help: text(
      'Is caught, is a favourite, can mega-evolve, has swap skills or has a farmable skill.',
      'Est capturé ou favori, peut méga-évoluer, a un talent échangeable ou à farmer.',
    ),
    examples: [
      text('is:caught', 'est:capturé'),
      text('is:favourite', 'est:favori'),
      text('is:mega', 'est:méga'),
      text('is:swappable', 'est:échangeable'),
      text('is:farmable', 'est:farmable'),
    ],
    picks: 'all',
    reads: ['caught', 'favourite'],
    options: () => TRAITS,
    valuesOf: (subject) => TRAITS.filter(({ holds }) => holds(subject)).map(({ value }) => value),
  },
  clears: {
    aliases: ['retire', 'élimine', 'efface', 'enlève'],
    label: text('Clears', 'Retire'),
    chipLead: text('Clears:', 'Retire\u00a0:'),
    help: text(
      'Its skill removes or converts rocks, blocks, barriers, clouds or non-support icons.',
      'Son talent retire ou transforme rochers, blocs, barrières, nuages ou intrus.',
    ),
    examples: [text('clears:rock', 'retire:rocher'), text('clears:foreign', 'retire:intrus')],
    picks: 'all',
    reads: ['skills'],
    options: once(hazardOptions),
    valuesOf: (subject) => subject.skills.flatMap(hazardsClearedBy),
  },
  role: {
    aliases: [],
    label: text('Skill role', 'Rôle du talent'),
    help: text('What its skill is for.', 'Ce à quoi sert son talent.'),
    examples: [text('role:combo', 'rôle:combo'), text('role:delay', 'rôle:"retarde les entraves"')],
    picks: 'any',
    reads: ['skills'],
    options: once(roleOptions),
    valuesOf: (subject) => subject.skills.map(({ mechanic }) => mechanic.kind),
  },
  inflicts: {
    aliases: ['inflige'],
    label: text('Inflicts', 'Inflige'),
    chipLead: text('Inflicts', 'Inflige'),
    help: text('Its skill inflicts this status.', 'Son talent inflige ce statut.'),
    examples: [text('inflicts:burned', 'inflige:brûlure')],
    picks: 'any',
    reads: ['skills'],
    options: once(statusOptions),
    valuesOf: (subject) =>
      subject.skills.flatMap(({ mechanic }) => (mechanic.kind === 'status' ? mechanic.status : [])),
  },
  boosts: {
    aliases: ['renforce', 'booste'],
    label: text('Boosts combos of', 'Renforce les combos'),
    chipLead: text('Boosts', 'Renforce'),
    help: text(
      'Its skill strengthens combos of this type, or of any type.',
      'Son talent renforce les combos de ce type, ou de tous les types.',
    ),
    examples: [text('boosts:fire', 'renforce:feu')],
    picks: 'any',
    reads: ['skills'],
    options: once(() => [
      ...typeOptions(),
      { value: 'any', label: text('Any type', 'Tout type'), aliases: ['tout', 'tous'] },
      { value: 'resisted', label: text('×0.5 attacks', 'Attaques ×0,5'), aliases: ['résisté'] },
    ]),
    valuesOf: (subject) =>
      subject.skills.flatMap(({ mechanic }) => {
        if (mechanic.kind !== 'combo') return []
        return mechanic.boosts === 'any' ? ['any', ...TYPE_IDS] : mechanic.boosts
      }),
  },
  from: {
    aliases: ['origine', 'de', 'depuis'],
    label: text('Found on', 'Se trouve en'),
    chipLead: text('From:', 'Origine\u00a0:'),
    help: text(
      'Is the opponent, not as a mega, of a main, expert, event or special stage.',
      'Est l’adversaire, hors méga, d’un niveau principal, expert, événement ou spécial.',
    ),
    examples: [text('from:main', 'origine:principal'), text('from:event', 'origine:événement')],
    picks: 'any',
    options: once(() => optionsFrom(STAGE_KIND_LABELS)),
    valuesOf: ({ creature }) => catchStagesOf(creature).map((stage) => stage.kind),
  },
} satisfies Record<string, ChoiceFilter>

const numberFilters = {
  atk: {
    aliases: ['attack', 'attaque', 'atq', 'att'],
    label: text('Attack', 'Attaque'),
    help: text('Max attack.', 'Attaque max.'),
    examples: [text('atk>=120', 'attaque>=120'), text('atk:100..130', 'attaque:100..130')],
    numberOf: ({ creature }) => creature.maxAttack,
  },
  upto: {
    aliases: ['jusqu’à', 'jusqu’au'],
    label: text('Found by stage', 'Jusqu’au niveau'),
    help: text(
      'Is the opponent, not as a mega, of a main stage up to this one.',
      'Est l’adversaire, hors méga, d’un niveau principal jusqu’à celui-ci.',
    ),
    examples: [text('upto:150', 'jusqua:150')],
    colonMeans: '<=',
    numberOf: ({ creature }) => catchStagesOf(creature).find(({ kind }) => kind === 'main')?.number,
  },
  no: {
    aliases: ['number', 'numéro', 'num', 'n°'],
    label: text('No.', 'N°'),
    help: text('The game’s own list number.', 'Le numéro dans la liste du jeu.'),
    examples: [text('no:1..150')],
    numberOf: ({ creature }) => creature.number,
  },
  dex: {
    aliases: ['national', 'pokédex'],
    label: text('National no.', 'N° national'),
    help: text('The national number.', 'Le numéro national.'),
    examples: [text('dex<=151')],
    numberOf: ({ creature }) => creature.nationalNumber,
  },
  base: {
    aliases: [],
    label: text('Base attack', 'Attaque de base'),
    help: text('Attack at level 1.', 'L’attaque au niveau 1.'),
    examples: [text('base>=80')],
    numberOf: ({ creature }) => creature.baseAttack,
  },
  maxlevel: {
    aliases: ['nivmax'],
    label: text('Max level', 'Niveau max'),
    help: text('The highest level that it can reach.', 'Le plus haut niveau qu’il peut atteindre.'),
    examples: [text('maxlevel:30', 'niveaumax:30')],
    numberOf: ({ creature }) => creature.maxLevel,
  },
  level: {
    aliases: ['lv', 'niveau', 'niv'],
    label: text('My level', 'Mon niveau'),
    help: text('The level that you recorded.', 'Le niveau que vous avez noté.'),
    examples: [text('level>=10', 'niveau>=10')],
    reads: ['caught'],
    bounds: [MIN_LEVEL, HIGHEST_LEVEL],
    numberOf: ({ caught }) => caught?.level,
  },
  skilllevel: {
    aliases: ['sl', 'niveautalent'],
    label: text('My skill level', 'Mon niveau de talent'),
    help: text('The skill level that you recorded.', 'Le niveau de talent que vous avez noté.'),
    examples: [text('skilllevel:5', 'niveautalent:5')],
    reads: ['caught'],
    bounds: [MIN_LEVEL, MAX_SKILL_LEVEL],
    numberOf: ({ caught }) => caught?.skillLevel,
  },
  megaspeed: {
    aliases: ['vitessemega'],
    label: text('Icons to mega-evolve', 'Icônes pour méga-évoluer'),
    help: text(
      'The fewest icons to mega-evolve, with every speedup.',
      'Le moins d’icônes pour méga-évoluer, avec tous les accélérateurs.',
    ),
    examples: [text('megaspeed<=8', 'vitessemega<=8')],
    numberOf: ({ creature: { canMega, megas } }) =>
      canMega ? Math.min(...megas.map((mega) => mega.icons - mega.maxSpeedups)) : undefined,
  },
} satisfies Record<string, NumberFilter>

export type ChoiceKey = keyof typeof choiceFilters
export type NumberKey = keyof typeof numberFilters

export const CHOICE_FILTERS: Record<ChoiceKey, ChoiceFilter> = choiceFilters
export const NUMBER_FILTERS: Record<NumberKey, NumberFilter> = numberFilters
export const CHOICE_KEYS = Object.keys(choiceFilters) as ChoiceKey[]
export const NUMBER_KEYS = Object.keys(numberFilters) as NumberKey[]
