import { format } from 'date-fns/format'

import { GRAMMAR } from '../grammar'

const { figure } = GRAMMAR.en

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  change: 'Change',
  clearText: 'Clear text',
  close: 'Close',
  delete: 'Delete',
  ok: 'OK',
  save: 'Save',
  showMore: 'Show more',
  undo: 'Undo',
  name: 'Name',
  mega: 'Mega',
  opponent: 'Opponent',
  nameNeeded: 'Give it a name.',
  tooLong: (limit: number) => `Use at most ${figure(limit)} characters.`,
  deleted: (name: string) => `“${name}” deleted`,
  decrease: (label: string) => `Decrease: ${label}`,
  increase: (label: string) => `Increase: ${label}`,
  figure,
  times: (factor: number) => `×${figure(factor)}`,
  percent: (value: number) => `${figure(value)}%`,
  countOf: (part: number, total: number) => `${figure(part)} of ${figure(total)}`,
  date: (iso: string) => format(new Date(iso), 'd MMM yyyy'),
  notFound: 'Page not found',
  notFoundLine: 'This link leads to nothing in Riposte.',
  goBack: 'Go back',
  crashed: 'Something went wrong',
  crashedLine: 'Your saved catches and teams are safe.',
  tryAgain: 'Try again',
}
