import type { pro as english } from '../en/pro';
import type { Translation } from '../translation';

export const pro: Translation<typeof english> = {
  title: 'Traction Pro',
  summary: 'Filtres avancés, stats et avant-premières',
  activeUntil: 'Actif jusqu’au {{date}}',
  headline: 'Tire le max de chaque séance',
  activeHeadline: 'Tu es Pro',
  benefits: {
    filters: { title: 'Filtres avancés', detail: 'Note minimale, spots vérifiés, avec photos' },
    trends: {
      title: 'Ton évolution par exercice',
      detail: 'Vois grimper tes reps, tes maintiens et ton lest',
    },
    earlyAccess: { title: 'Avant-premières', detail: 'Teste les nouveautés avant tout le monde' },
    badge: { title: 'Le badge Pro', detail: 'Partout à côté de ton nom' },
  },
  monthlyRecapDetail: 'À commencer par ton récap du mois',
  choosePlan: 'Choisis ta formule',
  plans: {
    yearly: { title: 'Annuel', price: '{{price}} par an' },
    monthly: { title: 'Mensuel', price: '{{price}} par mois' },
  },
  saving: '−{{percent}}\u00a0%',
  subscribe: 'S’abonner',
  subscribeFor: 'S’abonner pour {{price}}',
  renewalTerms:
    'Ton compte {{store}} est débité à la confirmation. L’abonnement se renouvelle automatiquement, pour la même durée et au même prix, sauf si tu le résilies au moins 24\u00a0heures avant son terme. Résilie quand tu veux dans tes réglages {{store}}\u00a0: tu gardes toutes tes données.',
  stores: { apple: 'App Store', google: 'Google Play' },
  restore: 'Restaurer mes achats',
  manage: 'Gérer mon abonnement',
  managedElsewhere:
    'Cet abonnement est facturé sur ton compte {{store}}. C’est là que tu peux le modifier ou le résilier.',
  terms: 'Conditions',
  privacy: 'Confidentialité',
  welcome: 'Bienvenue dans Traction Pro\u00a0!',
  nothingToRestore: 'Aucun abonnement actif sur ce compte {{store}}.',
  storeError: 'Le store n’a pas pu terminer l’opération. Réessaie.',
  plansUnavailable: {
    title: 'Tarifs indisponibles',
    message: 'Le store ne répond pas. Vérifie ta connexion et réessaie.',
  },
  pending: {
    title: 'Paiement en attente',
    message: 'Pro s’active dès que le store confirme ton paiement. Tu peux quitter cet écran.',
  },
  unverified: {
    title: 'Ton achat est bien enregistré',
    message: 'Pro n’est pas encore actif. Il s’activera tout seul dès que Traction sera joignable.',
  },
  lapsed: 'Ton abonnement Pro a pris fin le {{date}}. Toutes tes données sont toujours là.',
};
