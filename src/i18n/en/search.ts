import { GRAMMAR } from '../grammar'

const { count, figure } = GRAMMAR.en

export const search = {
  boxLabel: 'Search creatures',
  placeholder: 'Name, type, skill or number',
  tip: 'Try a stage number, “barriers” or “shiny ray”.',
  reset: 'Reset',
  remove: (chip: string) => `Remove filter: ${chip}`,
  useFix: (term: string) => `Use ${term}`,
  removeTerm: 'Remove it',
  swapOffer: (gain: number) => `${figure(gain)} more with swap skills`,
  bySwap: (skill: string) => `Swap: ${skill}`,
  noMatch: 'No creature matches these filters',
  noMatchLine: 'Try another spelling, or fewer filters.',
  without: (chip: string, total: number) => `Remove ${chip} · ${count(total, 'creature')}`,

  advanced: 'Advanced search',
  apply: (total: number) => `Apply · ${count(total, 'creature')}`,
  done: (total: number) => `Done · ${count(total, 'creature')}`,
  alsoApplied: 'Also applied',
  anyOf: (total: number) => `Any of ${total}`,
  histogram: 'Creatures by max attack',
  lowest: (label: string) => `${label}, lowest`,
  highest: (label: string) => `${label}, highest`,
  collection: 'Collection',
  caughtState: 'Caught state',
  anyState: 'Any',
  moreFilters: 'More filters',
  swapsAndFarming: 'Swaps and farming',
  ranges: 'Ranges',

  savedSearches: 'Saved searches',
  currentSearch: 'Current search',
  tooLongToSave: 'This search is too long to save. Remove a few filters.',
  saved: 'Saved',
  recent: 'Recent',
  forgetRecent: 'Clear recent searches',
  rename: (name: string) => `Rename ${name}`,
  noSaved: 'No saved search yet',
  noSavedLine: 'Run a search, then come back here to name it and keep it.',

  help: 'Search help',
  helpIntro:
    'Tap an example to run it. English and French both work, in any case, with or without accents.',
  basicsTitle: 'Basics',
  filtersTitle: 'Filters',
  basics: [
    {
      id: 'Names',
      help: 'Beginnings, endings and initials all work, in any order.',
      examples: ['alolan nine', 'zard', 'smcx', 'rotom fire', '#16'],
    },
    {
      id: 'All of these',
      help: 'A space between filters means “and”.',
      examples: ['vs:300 clears:barrier'],
    },
    {
      id: 'One or the other',
      help: 'Write “or”, and group with brackets.',
      examples: ['vs:dragon (is:mega or atk>=140)'],
    },
    {
      id: 'Anything but',
      help: 'A minus sign leaves a filter or a name out.',
      examples: ['type:electric -pikachu', '-is:caught'],
    },
  ],
}
