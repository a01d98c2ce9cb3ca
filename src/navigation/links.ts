import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native'

import type { StackRoutes } from '../types/routes'

const screens: PathConfigMap<StackRoutes> = {
  Tabs: {
    screens: {
      Creatures: { path: 'creatures', alias: [''] },
      Finder: 'finder',
      Teams: 'teams',
      Stages: 'stages',
      More: 'more',
    },
  },
  CreatureDetail: 'creatures/:id',
  StageDetail: 'stages/:id',
  Skills: 'skills',
  SkillDetail: 'skills/:id',
  TeamEditor: 'teams/edit',
  NotFound: '*',
}

/**
 * Gives every query parameter of `path` one string value. React Navigation would parse `?q` as null
 * and `?q=a&q=b` as an array; these become `?q=` and `?q=b`.
 */
function normalizeQuery(path: string): string {
  const queryIndex = path.indexOf('?')
  if (queryIndex < 0) return path
  const parameters = Object.fromEntries(new URLSearchParams(path.slice(queryIndex)))
  return `${path.slice(0, queryIndex)}?${new URLSearchParams(parameters).toString()}`
}

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['riposte://'],
  // The tabs lie under whatever a link opens, so there is always a way back.
  config: { initialRouteName: 'Tabs', screens },
  getStateFromPath: (path, config) => getStateFromPath(normalizeQuery(path), config),
  // A form or picker means nothing without the screen that opened it, so it keeps that screen's address.
  getPathFromState(state, config) {
    const route = state.routes.filter(({ name }) => name in screens).at(-1)
    return route ? getPathFromState({ routes: [route] } as typeof state, config) : '/'
  },
}
