import once from 'lodash/once'

import type { Localized } from '../../types/language'
import type { SortColumn } from '../../types/player'
import type { Setting } from './filter'
import { optionsFrom, text } from './options'

export const SORT_LABELS: Record<SortColumn, Localized> = {
  no: text('Number', 'Numéro'),
  name: text('Name', 'Nom'),
  type: text('Type'),
  atk: text('Attack', 'Attaque'),
  skill: text('Skill', 'Talent'),
  favourite: text('Favourite', 'Favori'),
  caught: text('Caught', 'Capturé'),
}

const SORT_ALIASES: Partial<Record<SortColumn, string[]>> = {
  atk: ['atq'],
  favourite: ['favorite'],
}

export type SettingKey = 'with' | 'sort'

export const SETTINGS: Record<SettingKey, Setting> = {
  with: {
    aliases: ['avec'],
    label: text('With swap skills', 'Avec talents échangeables'),
    help: text(
      'The skill filters also look at Skill Swapper skills.',
      'Les filtres de talent comptent aussi les talents échangeables.',
    ),
    examples: [text('skill:"shot out" with:swaps', 'talent:"shot out" avec:échanges')],
    options: once(() => [{ value: 'swaps', label: text('Swaps', 'Échanges') }]),
  },
  sort: {
    aliases: ['trier'],
    label: text('Sort', 'Tri'),
    help: text(
      'By no, name, type, atk, skill, favourite or caught. A minus sign reverses it.',
      'Par numéro, nom, type, attaque, talent, favori ou capturé. Le signe moins l’inverse.',
    ),
    examples: [text('sort:-atk', 'tri:-attaque'), text('sort:name', 'tri:nom')],
    options: once(() => optionsFrom(SORT_LABELS, (column) => ({ aliases: SORT_ALIASES[column] }))),
  },
}
