export const more = {}
