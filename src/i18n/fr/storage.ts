import type { storage as english } from '../en/storage'
import { GRAMMAR } from '../grammar'

const { agree, count } = GRAMMAR.fr

export const storage: typeof english = {
  readFailed:
    'Une partie de vos données n’a pas pu être chargée. Elle reste enregistrée, et Riposte réessaie.',
  writeFailed:
    'Votre dernière modification n’est pas encore enregistrée. Riposte réessaie ; vérifiez l’espace libre.',
  documents: {
    favourites: 'favoris',
    caught: 'captures',
    teams: 'équipes',
    savedSearches: 'recherches enregistrées',
    recentSearches: 'recherches récentes',
    settings: 'réglages',
    memory: 'réglages de l’onglet Contres',
  },
  damageTitle: (document) => `Un problème avec vos ${document}`,
  corrupt:
    'Ces données sont illisibles et repartent de zéro. La copie abîmée est mise de côté. Si vous avez un export, restaurez-le dans Plus.',
  newer:
    'Ces données viennent d’un Riposte plus récent et repartent ici de zéro. Leur copie est conservée. Mettez l’appli à jour avant de les modifier.',
  badRecords: 'Quelques éléments illisibles sont mis de côté. Tous les autres sont intacts.',
  dataUpdated: (outdated) => ({
    title: 'Données du jeu mises à jour',
    message: outdated
      ? `${count(outdated, 'élément lié', 'éléments liés')} à une créature ou un niveau disparu ${agree(outdated, 'a été ajusté ou retiré', 'ont été ajustés ou retirés')}. Le reste est conservé.`
      : 'Vos captures, favoris et équipes sont tous conservés.',
  }),
}
