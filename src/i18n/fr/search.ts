import type { search as english } from '../en/search'
import { GRAMMAR } from '../grammar'

const { count, figure } = GRAMMAR.fr

export const search: typeof english = {
  boxLabel: 'Rechercher une créature',
  placeholder: 'Nom, type, talent ou n°',
  tip: 'Essayez un numéro de niveau, « barrières » ou « méga draca ».',
  reset: 'Réinitialiser',
  remove: (chip) => `Retirer le filtre : ${chip}`,
  useFix: (term) => `Utiliser ${term}`,
  removeTerm: 'Le retirer',
  swapOffer: (gain) => `${figure(gain)} de plus par échange de talent`,
  bySwap: (skill) => `Échange : ${skill}`,
  noMatch: 'Aucune créature ne correspond à ces filtres',
  noMatchLine: 'Essayez une autre orthographe, ou moins de filtres.',
  without: (chip, total) => `Sans ${chip} · ${count(total, 'créature')}`,

  advanced: 'Recherche avancée',
  apply: (total) => `Appliquer · ${count(total, 'créature')}`,
  done: (total) => `Terminé · ${count(total, 'créature')}`,
  alsoApplied: 'Également appliqué',
  anyOf: (total) => `${total} au choix`,
  histogram: 'Créatures par attaque max',
  lowest: (label) => `${label}, minimum`,
  highest: (label) => `${label}, maximum`,
  collection: 'Collection',
  caughtState: 'État de capture',
  anyState: 'Tous',
  moreFilters: 'Plus de filtres',
  swapsAndFarming: 'Échanges et farm',
  ranges: 'Intervalles',

  savedSearches: 'Mes recherches',
  currentSearch: 'Recherche en cours',
  tooLongToSave: 'Cette recherche est trop longue pour être enregistrée. Retirez quelques filtres.',
  saved: 'Enregistrées',
  recent: 'Récentes',
  forgetRecent: 'Effacer les recherches récentes',
  rename: (name) => `Renommer ${name}`,
  noSaved: 'Aucune recherche enregistrée',
  noSavedLine: 'Lancez une recherche, puis revenez ici pour la nommer et la garder.',

  help: 'Aide à la recherche',
  helpIntro:
    'Touchez un exemple pour le lancer. Français ou anglais, majuscules et accents : tout est accepté.',
  basicsTitle: 'L’essentiel',
  filtersTitle: 'Filtres',
  basics: [
    {
      id: 'Noms',
      help: 'Débuts, fins et initiales sont reconnus, dans n’importe quel ordre.',
      examples: ['feunard alola', 'salameche', 'méga draca x', 'motisma feu', '#16'],
    },
    {
      id: 'Tout à la fois',
      help: 'Un espace entre deux filtres signifie « et ».',
      examples: ['contre:300 retire:barrière'],
    },
    {
      id: 'L’un ou l’autre',
      help: 'Écrivez « ou », et groupez avec des parenthèses.',
      examples: ['contre:dragon (est:méga ou atq>=140)'],
    },
    {
      id: 'Tout sauf',
      help: 'Le signe moins écarte un filtre ou un nom.',
      examples: ['type:électrik -pikachu', '-est:capturé'],
    },
  ],
}
