import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Réglages',
  language: 'Langue',
  theme: 'Thème',
  themes: { system: 'Système', dark: 'Sombre', light: 'Clair' },
  accent: 'Couleur principale',
  accents: { green: 'Vert', blue: 'Bleu', orange: 'Orange', violet: 'Violet' },
  weightUnit: 'Unité du lest',
  weightUnits: { kg: 'Kilos', lb: 'Livres' },
  notifications: 'Notifications',
  safety: 'Vie privée et sécurité',
  blockedAthletes: 'Athlètes bloqués',
  about: 'À propos',
  legal: { terms: 'Conditions', privacy: 'Confidentialité', contact: 'Contact' },
  signInMethods: {
    title: 'Moyens de connexion',
    message:
      'Associe un autre moyen de connexion pour retrouver ce compte sur n’importe quel téléphone.',
    apple: 'Apple',
    google: 'Google',
    email: 'E-mail',
    linked: 'Associé',
    notLinked: 'Touche pour associer',
  },
  data: {
    title: 'Tes données',
    exportAll: 'Exporter toutes mes données',
    exportAllHint: 'Un fichier JSON',
    exportWorkouts: 'Exporter mes séances',
    exportWorkoutsHint: 'En CSV, pour un tableur',
  },
  queue: {
    title: 'Synchronisation',
    count_one: '{{count, number}} élément à envoyer',
    count_other: '{{count, number}} éléments à envoyer',
    empty: 'Tout est envoyé',
    emptyMessage: 'Ce que tu fais hors ligne attend ici le retour du réseau.',
    waiting: 'Enregistré sur ton téléphone. L’envoi se fera dès que possible.',
    openHistory: 'Corriger dans l’historique',
    discardTitle: 'Supprimer cet élément\u00a0?',
    discardMessage: 'Il ne sera jamais envoyé.',
    kinds: {
      session: 'Séance',
      review: 'Avis',
      checkIn: 'Check-in',
      exercise: 'Exercice',
      plan: 'Programme',
      settings: 'Réglage',
    },
  },
  deletion: {
    row: 'Supprimer le compte',
    title: 'Supprimer ton compte\u00a0?',
    message:
      'Cela ne résilie pas Traction Pro\u00a0: résilie-le d’abord dans l’App Store ou sur Google Play.\n\nTon profil, tes séances, records, photos, vidéos et check-ins sont effacés définitivement. Tes avis, spots et votes restent, sans ton nom.',
    confirm: 'Supprimer définitivement',
  },
  signOut: {
    device: 'Se déconnecter',
    everywhere: 'Se déconnecter partout',
    message:
      'Ta séance en cours et ce qui reste à envoyer t’attendent sur le téléphone jusqu’à ta prochaine connexion.',
  },
  credits: {
    title: 'Crédits',
    message:
      'Traction est sans pub ni traceur. L’app repose sur des données ouvertes et sur ce que les athlètes y ajoutent.',
    osm: 'Parcs et salles. © les contributeurs d’OpenStreetMap, ODbL.',
    dataEs: 'Équipements français. Ministère des Sports, Licence Ouverte.',
    geoNames: 'Noms des villes et fuseaux horaires. CC BY 4.0.',
    dbIp: 'Position approximative. CC BY 4.0.',
    inter: 'Police des auteurs du projet Inter. SIL Open Font License.',
  },
};
