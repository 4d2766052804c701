import type { workoutImport as english } from '../en/workoutImport';
import type { Translation } from '../translation';

export const workoutImport: Translation<typeof english> = {
  title: 'Importer des séances',
  subtitle: 'Depuis Strong, Hevy ou un export Traction',
  introTitle: 'Ton historique te suit',
  introMessage:
    'Exporte tes séances en CSV depuis les réglages de Strong ou de Hevy, puis choisis le fichier ici.',
  benefits: {
    review: 'Tu vérifies tout avant l’ajout.',
    progress: 'Tes séries comptent pour tes records, graphiques et progressions.',
    privacy: 'Rien n’est publié dans le fil, et aucun XP n’est gagné.',
  },
  pickFile: 'Choisir un fichier CSV',
  pickOtherFile: 'Choisir un autre fichier',
  fileTooLarge: 'Ce fichier dépasse {{count}}\u00a0Mo. Découpe-le et importe chaque partie.',
  fileUnreadable:
    'Impossible d’ouvrir ce fichier. Enregistre-le sur ton téléphone en «\u00a0CSV UTF-8\u00a0» et réessaie.',
  fileIssueTitle: 'Ce fichier est illisible',
  fileIssues: {
    unknownFormat:
      'Ligne {{line}}\u00a0: ce ne sont pas les colonnes d’un export Strong, Hevy ou Traction.',
    missingDateColumn:
      'Ligne {{line}}\u00a0: aucune colonne de date trouvée. Réexporte le fichier, en français ou en anglais.',
    missingExerciseColumn:
      'Ligne {{line}}\u00a0: il manque la colonne du nom de l’exercice. Refais l’export.',
    missingRepsColumn: 'Ligne {{line}}\u00a0: il manque la colonne des reps. Refais l’export.',
    invalidQuotes:
      'Ligne {{line}}\u00a0: un guillemet est mal placé ou jamais refermé. Corrige-le ou refais l’export.',
    ambiguousDate: 'Ligne {{line}}\u00a0: «\u00a0{{value}}\u00a0» peut se lire de deux façons.',
  },
  dateOrder: {
    title: 'Par quoi commencent les dates\u00a0?',
    dayFirst: 'Le jour',
    dayFirstExample: '03/04 est le 3 avril',
    monthFirst: 'Le mois',
    monthFirstExample: '03/04 est le 4 mars',
  },
  unit: {
    title: 'En quelle unité est le lest\u00a0?',
    hint: 'Le fichier ne le précise pas.',
    kg: 'Kilos',
    lb: 'Livres',
  },
  duplicateCount_one: '{{count, number}} séance est déjà dans ton historique.',
  duplicateCount_other: '{{count, number}} séances sont déjà dans ton historique.',
  nothingNew: 'Rien de nouveau à importer',
  noWorkouts: 'Aucune série n’a été trouvée dans ce fichier.',
  matches: 'Correspondances',
  matchHint: 'Touche un exercice pour changer sa correspondance.',
  ownExercise: 'Nouvel exercice perso',
  chooseMatch: 'Choisir dans le catalogue',
  keepAsOwn: 'Garder comme exercice perso',
  skippedCount_one: '{{count, number}} ligne ne peut pas être importée',
  skippedCount_other: '{{count, number}} lignes ne peuvent pas être importées',
  warningCount_one: '{{count, number}} ligne n’est lisible qu’en partie',
  warningCount_other: '{{count, number}} lignes ne sont lisibles qu’en partie',
  line: 'Ligne {{line}}',
  rowIssues: {
    extraCells:
      'Il y a plus de cellules que de colonnes. Une virgule a peut-être coupé une valeur.',
    invalidDate: 'La date est absente ou illisible.',
    invalidNumber: 'Ce n’est pas un nombre.',
    ambiguousNumber: 'Décimales ou milliers\u00a0? Retire le séparateur.',
    unknownUnit: 'Cette unité n’est ni kg ni lb.',
    missingExercise: 'Il manque le nom de l’exercice.',
    missingValue: 'Il n’y a ni reps ni secondes. Les notes ne sont pas importées.',
    distanceOnly: 'Traction ne note pas les distances.',
    outOfRange: 'Les reps, le temps, le lest ou le repos sortent des limites d’une série.',
    tooManySets: 'Cette séance a déjà le maximum de séries.',
    invalidDuration: 'La durée est illisible ou trop longue. La séance est gardée sans durée.',
    missingWeightColumn: 'Aucune colonne de poids trouvée. Les séries sont gardées sans lest.',
  },
  start_one: 'Importer {{count, number}} séance',
  start_other: 'Importer {{count, number}} séances',
  importing: 'Import de tes séances',
  progress: '{{done, number}} sur {{total, number}}',
  done_one: '{{count, number}} séance importée',
  done_other: '{{count, number}} séances importées',
  doneMessage: 'Tes records, graphiques et progressions sont à jour.',
  earlierImports: 'Imports précédents',
  undo: 'Annuler cet import',
  undoTitle: 'Annuler cet import\u00a0?',
  undoMessage:
    'Ses séances quittent ton historique, même celles que tu as modifiées. Les exercices créés restent dans ton catalogue.',
  undoConfirm: 'Retirer les séances',
  undoCancel: 'Les garder',
  undone: 'Import annulé',
};
