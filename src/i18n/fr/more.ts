import type { more as english } from '../en/more'
import { GRAMMAR } from '../grammar'
import { common } from './common'

const { allOf, count } = GRAMMAR.fr

export const more: typeof english = {
  title: 'Plus',
  collection: 'Votre collection',
  formatCaughtCount: (caughtCount, total) => `${count(caughtCount, 'capture')} sur ${total}`,
  formatFavouriteCount: (favouriteCount) => count(favouriteCount, 'favori'),
  formatTeamCount: (teamCount) => count(teamCount, 'équipe'),
  skillsLine: (total) => `Les ${total}, avec leurs effets, taux et porteurs`,
  language: 'Langue',

  yourData: 'Vos données',
  importCsv: 'Importer des captures (CSV)',
  importLine:
    'Colonnes : numéro, puis niveau, niveau de talent et nom si vous les avez. Les numéros sont ceux du jeu : Pikachu est le 16.',
  imported: (imported, skipped) => `${count(imported, 'importée')}, ${count(skipped, 'ignorée')}`,
  skippedRows: (rows) => count(rows, 'ligne ignorée', 'lignes ignorées'),
  skippedRow: (line, reason) => `Ligne ${line} : ${reason}`,
  skipReasons: {
    unknownNumber: 'aucune créature n’a ce numéro',
    nameDisagrees: 'le nom ne correspond pas à ce numéro',
    badLevel: 'le niveau n’est pas un nombre entier',
    badSkillLevel: 'le niveau de talent n’est pas un nombre entier',
    splitDecimal: 'une virgule décimale semble couper une cellule ; écrivez 5 pour 5,0',
    repeated: 'la même créature revient plus bas',
  },
  unreadable: 'Fichier illisible',
  fileFaults: {
    empty: 'Le fichier est vide. Ajoutez une ligne par créature et enregistrez-le de nouveau.',
    binary:
      'C’est un classeur, ou du texte en UTF-16. Dans votre tableur, enregistrez-le au format « CSV UTF-8 ».',
    tooLarge:
      'Le fichier dépasse 2 Mo. Ne gardez que les colonnes de numéro, de nom et de niveaux, ou découpez-le.',
    openQuote:
      'Un guillemet s’ouvre sans se refermer. Retirez-le, ou enregistrez de nouveau le fichier depuis votre tableur.',
    noNumberColumn:
      'Il n’a pas de colonne de numéros. Intitulez-la « numéro », avec les numéros du jeu : Pikachu est le 16.',
    notABackup:
      'Ce n’est pas un export complet de Riposte. Choisissez le fichier JSON créé par « Exporter mes données ».',
    newerBackup:
      'Cet export vient d’une version plus récente de Riposte. Mettez l’appli à jour, puis réessayez.',
    damagedBackup:
      'Une partie de cet export est abîmée : rien n’a été restauré. Choisissez une autre copie.',
    backupTooLarge:
      'Le fichier dépasse 8 Mo, trop pour un export. Choisissez le fichier JSON créé par « Exporter mes données ».',
    inaccessible: 'Le fichier n’a pas pu être ouvert. Copiez-le sur cet appareil et réessayez.',
  },
  export: 'Exporter mes données',
  exportLine: 'Captures, favoris, équipes, recherches et réglages dans un seul fichier',
  exportFailed: 'L’export a échoué. Réessayez dans un instant.',
  restore: 'Restaurer un export',
  restoreLine: 'Montre le contenu du fichier et demande avant de remplacer',
  confirmRestore: ({ caught, favourites, teams, savedSearches }, exportedAt, outdated) => ({
    title: 'Restaurer cet export ?',
    message: [
      `Créé le ${common.date(exportedAt)}, il contient ${allOf([count(caught.size, 'capture'), count(favourites.size, 'favori'), count(teams.size, 'équipe'), count(savedSearches.size, 'recherche')])}.`,
      outdated
        ? ` ${count(outdated, 'élément perdra', 'éléments perdront')} une créature ou un niveau absent de cette version.`
        : '',
      '\n\nIl remplace toutes vos données et vos réglages actuels.',
    ].join(''),
    confirm: 'Restaurer',
  }),
  restored: 'Export restauré',
  restoreFailed: 'L’export n’a pas pu être enregistré sur cet appareil. Rien n’a changé.',

  about: 'À propos de Riposte',
  consent: 'Choix publicitaires',
  consentLine: 'Décidez de ce que la bannière peut utiliser',
  consentFailed: 'Le formulaire n’a pas pu s’ouvrir. Vérifiez votre connexion et réessayez.',
  consentInvite: 'Faire vos choix publicitaires',
  dismissInvite: 'Ne plus afficher',
  appVersion: 'Version de l’appli',
  dataVersion: 'Version des données',
  fanWork: 'Création de fans non officielle',
  fanWorkNotice:
    'Riposte n’est ni affilié à Nintendo, The Pokémon Company ou Genius Sonority, ni approuvé par eux, et ne contient aucune illustration officielle. Les noms Pokémon sont des marques de leurs propriétaires.',
  credits: 'Sources des données',
  creditsText:
    'Chiffres : les tables communautaires de Chupalika/SobbleDex. Zones : Chupalika/Kaleo. Grilles de départ : Loreinator/Shuffle-Move. Noms des espèces : le paquet npm « pokemon ». Les mécaniques des talents et des mégas, les catégories de niveaux et les farms de pièces sont étiquetés par un modèle d’après ces tables et les notes de Manitary/SobbleDex. Les noms des formes sont traduits par un modèle. Talents, zones et méga-gemmes gardent leur nom anglais.',
}
