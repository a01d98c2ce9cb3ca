export const creatures = {}
