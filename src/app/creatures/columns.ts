/** The widths that the table's header and rows share. */
export const COLUMNS = { no: 'w-11', type: 'w-11 items-center', atk: 'min-w-11 items-center' }

/** The largest font scale at which text fits a fixed-width column. */
export const FIXED_COLUMN_TEXT_SCALE = 1.2
