export const creatures = {
  title: 'Creatures',
  show: 'Show',
  marks: { all: 'All', favourite: 'Favourites', caught: 'Caught' },
  columns: { no: 'No.', name: 'Name', skill: 'Skill', type: 'Type', atk: 'Atk' },
  sortBy: (column: string, desc?: boolean) =>
    `Sort by ${column.toLowerCase()}${desc === undefined ? '' : desc ? ', descending' : ', ascending'}`,
  starOf: (name: string) => `Favourite: ${name}`,
  catchOf: (name: string) => `Caught: ${name}`,
  unmark: (name: string) => ({
    title: `Unmark ${name}?`,
    message: 'It will no longer count as caught, and its recorded levels will be deleted.',
    confirm: 'Unmark',
  }),
  noFavourite: 'No favourite yet. Tap a creature’s star to keep it here.',
  noCatch: 'No catch yet. Tap a creature’s circle, or import your list from More.',
}
