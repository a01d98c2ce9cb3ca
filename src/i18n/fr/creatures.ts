import type { creatures as english } from '../en/creatures'

export const creatures: typeof english = {
  title: 'Créatures',
  show: 'Afficher',
  marks: { all: 'Tous', favourite: 'Favoris', caught: 'Capturés' },
  columns: { no: 'N°', name: 'Nom', skill: 'Talent', type: 'Type', atk: 'Atq' },
  sortBy: (column, desc) =>
    `Trier par ${column.toLowerCase()}${desc === undefined ? '' : desc ? ', décroissant' : ', croissant'}`,
  starOf: (name) => `Favori : ${name}`,
  catchOf: (name) => `Capturé : ${name}`,
  unmark: (name) => ({
    title: `Retirer ${name} des captures ?`,
    message: 'Les niveaux que vous avez notés seront effacés.',
    confirm: 'Retirer',
  }),
  noFavourite: 'Pas encore de favori. Touchez l’étoile d’une créature pour la garder ici.',
  noCatch:
    'Pas encore de capture. Touchez le cercle d’une créature, ou importez votre liste dans Plus.',
}
