export interface Catalogue<T> {
  /** Every record, in the game's order. */
  all: readonly T[]
  /** For an id from outside the bundle: a link, a file or a stored record. */
  find: (id: string) => T | undefined
  /** For an id that is known to exist. */
  get: (id: string) => T
}

export function createCatalogue<T extends { id: string }>(all: readonly T[]): Catalogue<T> {
  const byId = new Map(all.map((record) => [record.id, record]))
  return {
    all,
    find: (id) => byId.get(id),
    get: (id) => {
      const record = byId.get(id)
      if (!record) throw new Error(`The bundled data has no record "${id}"`)
      return record
    },
  }
}
