import { GRAMMAR } from '../grammar'

const { agree, count } = GRAMMAR.en

export const storage = {
  readFailed:
    'Some of your data could not be loaded. It is still stored, and Riposte is trying again.',
  writeFailed: 'Your last change is not saved yet. Riposte keeps trying; check your free space.',
  documents: {
    favourites: 'favourites',
    caught: 'catches',
    teams: 'teams',
    savedSearches: 'saved searches',
    recentSearches: 'recent searches',
    settings: 'settings',
    memory: 'Finder settings',
  },
  damageTitle: (document: string) => `A problem with your ${document}`,
  corrupt:
    'They could not be read, so they start empty. The damaged copy is kept aside. If you have an export, restore it from More.',
  newer:
    'A newer Riposte saved them, so here they start empty. That copy is kept. Update the app before changing them.',
  badRecords: 'Some could not be read and are kept aside. All the others are intact.',
  dataUpdated: (outdated: number) => ({
    title: 'Game data updated',
    message: outdated
      ? `${count(outdated, 'record')} pointed to a creature or stage that is gone, and ${agree(outdated, 'was', 'were')} trimmed or removed. The rest is kept.`
      : 'All your catches, favourites and teams are kept.',
  }),
}
