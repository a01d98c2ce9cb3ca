import { format } from 'date-fns/format'
import { fr } from 'date-fns/locale/fr'

import type { common as english } from '../en/common'
import { GRAMMAR } from '../grammar'

const { figure } = GRAMMAR.fr

export const common: typeof english = {
  back: 'Retour',
  cancel: 'Annuler',
  change: 'Changer',
  clearText: 'Effacer le texte',
  close: 'Fermer',
  delete: 'Supprimer',
  ok: 'OK',
  save: 'Enregistrer',
  showMore: 'Afficher la suite',
  undo: 'Annuler',
  name: 'Nom',
  mega: 'Méga',
  opponent: 'Adversaire',
  nameNeeded: 'Donnez-lui un nom.',
  tooLong: (limit) => `${figure(limit)} caractères au plus.`,
  deleted: (name) => `« ${name} » supprimée`,
  decrease: (label) => `Diminuer : ${label}`,
  increase: (label) => `Augmenter : ${label}`,
  figure,
  times: (factor) => `×${figure(factor)}`,
  percent: (value) => `${figure(value)} %`,
  countOf: (part, total) => `${figure(part)} sur ${figure(total)}`,
  date: (iso) => format(new Date(iso), 'd MMM yyyy', { locale: fr }),
  notFound: 'Page introuvable',
  notFoundLine: 'Ce lien ne mène à rien dans Riposte.',
  goBack: 'Revenir',
  crashed: 'Un problème est survenu',
  crashedLine: 'Vos captures et équipes enregistrées sont intactes.',
  tryAgain: 'Réessayer',
}
