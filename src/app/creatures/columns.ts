/** The widths that the table's header and rows share. */
export const COLUMNS = { no: 'w-11', type: 'w-11 items-center', atk: 'min-w-11 items-center' }
