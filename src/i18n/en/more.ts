import type { PlayerData } from '../../types/player'
import { GRAMMAR } from '../grammar'
import { common } from './common'

const { allOf, count } = GRAMMAR.en

export const more = {
  title: 'More',
  collection: 'Your collection',
  formatCaughtCount: (caughtCount: number, total: number) => `${caughtCount} of ${total} caught`,
  formatFavouriteCount: (favouriteCount: number) => count(favouriteCount, 'favourite'),
  formatTeamCount: (teamCount: number) => count(teamCount, 'team'),
  skillsLine: (total: number) => `All ${total}, with their effects, rates and holders`,
  language: 'Language',

  yourData: 'Your data',
  importCsv: 'Import catches from CSV',
  importLine:
    'Columns: number, then level, skillLevel and name if you have them. Numbers are the game’s own: Pikachu is 16.',
  imported: (imported: number, skipped: number) => `${imported} imported, ${skipped} skipped`,
  skippedRows: (rows: number) => count(rows, 'skipped row'),
  skippedRow: (line: number, reason: string) => `Line ${line}: ${reason}`,
  skipReasons: {
    unknownNumber: 'no creature has this number',
    nameDisagrees: 'the name does not fit this number',
    badLevel: 'the level is not a whole number',
    badSkillLevel: 'the skill level is not a whole number',
    splitDecimal: 'a decimal comma seems to split a cell; write 5 for 5,0',
    repeated: 'a later row has the same creature',
  },
  unreadable: 'File not readable',
  fileFaults: {
    empty: 'The file is empty. Add a row for each creature and save it again.',
    binary: 'This is a workbook, or text in UTF-16. In your spreadsheet, save it as “CSV UTF-8”.',
    tooLarge: 'The file is over 2 MB. Keep only the number, name and level columns, or split it.',
    openQuote:
      'A quotation mark opens and never closes. Remove it, or save the file again from your spreadsheet.',
    noNumberColumn:
      'It has no number column. Head that column “number”, and use the game’s own numbers: Pikachu is 16.',
    notABackup:
      'This is not a whole Riposte export. Choose the JSON file made by “Export my data”.',
    newerBackup: 'This export comes from a newer Riposte. Update the app, then try again.',
    damagedBackup: 'Part of this export is damaged, so nothing was restored. Choose another copy.',
    backupTooLarge:
      'The file is over 8 MB, too large for an export. Choose the JSON file made by “Export my data”.',
    inaccessible: 'The file could not be opened. Copy it to this device and try again.',
  },
  export: 'Export my data',
  exportLine: 'Catches, favourites, teams, searches and settings in one file',
  exportFailed: 'The export could not be made. Try again in a moment.',
  restore: 'Restore from export',
  restoreLine: 'Shows what the file holds, then asks before replacing anything',
  confirmRestore: (
    { caught, favourites, teams, savedSearches }: PlayerData,
    exportedAt: string,
    outdated: number,
  ) => ({
    title: 'Restore this export?',
    message: [
      `Made on ${common.date(exportedAt)}, it holds ${allOf([count(caught.size, 'catch', 'catches'), count(favourites.size, 'favourite'), count(teams.size, 'team'), count(savedSearches.size, 'saved search', 'saved searches')])}.`,
      outdated
        ? ` ${count(outdated, 'record')} will lose a creature or stage that this version lacks.`
        : '',
      '\n\nIt replaces all your current data and settings.',
    ].join(''),
    confirm: 'Restore',
  }),
  restored: 'Export restored',
  restoreFailed: 'The export could not be saved to this device. Nothing has changed.',

  about: 'About Riposte',
  consent: 'Ad privacy choices',
  consentLine: 'Decide what the ad banner may use',
  consentFailed: 'The form could not be opened. Check your connection and try again.',
  consentInvite: 'Choose your ad privacy',
  dismissInvite: 'Do not show this again',
  appVersion: 'App version',
  dataVersion: 'Data version',
  fanWork: 'Unofficial fan work',
  fanWorkNotice:
    'Riposte is not affiliated with or endorsed by Nintendo, The Pokémon Company or Genius Sonority, and contains no official artwork. Pokémon names are trademarks of their owners.',
  credits: 'Data credits',
  creditsText:
    'Figures: the community tables of Chupalika/SobbleDex. Areas: Chupalika/Kaleo. Opening boards: Loreinator/Shuffle-Move. Species names: the “pokemon” npm package. Skill and mega mechanics, stage kinds and coin farms are model-labelled from those tables and Manitary/SobbleDex’s notes. French form names are model-labelled translations.',
}
