import type { accounts as english } from '../en/accounts';
import type { Translation } from '../translation';

export const accounts: Translation<typeof english> = {
  signIn: {
    title: 'La rue, c’est\u00a0ta\u00a0salle.',
    subtitle: 'Trouve les barres près de toi, note chaque série et grimpe au classement.',
    apple: 'Continuer avec Apple',
    google: 'Continuer avec Google',
    email: 'Par e-mail',
    guest: 'Jeter un œil',
    consent: 'En te connectant, tu acceptes nos conditions.',
  },
  email: {
    signInTitle: 'Connexion par e-mail',
    linkTitle: 'Associer une adresse e-mail',
    address: 'Adresse e-mail',
    addressHint: 'On t’envoie un code à 6 chiffres. Pas de mot de passe.',
    sendCode: 'Recevoir un code',
    codeSent: 'Un code a été envoyé à {{email}}.',
    code: 'Code à 6 chiffres',
    newCode: 'Demander un nouveau code',
  },
  onboarding: {
    progress: 'Étape {{step}} sur {{total}}',
    finish: 'Trouver mon parc',
    level: {
      title: 'Tu en es où\u00a0?',
      message: 'Ton niveau sert à choisir ton premier programme.',
    },
    goals: { title: 'Tu vises quoi\u00a0?', message: 'Choisis-en autant que tu veux.' },
    preferences: { title: 'À ton goût', message: 'Tu pourras tout changer dans les réglages.' },
    permissions: {
      title: 'Pour finir',
      message: 'Les deux sont facultatifs\u00a0: Traction marche aussi sans.',
    },
  },
  profile: {
    edit: 'Modifier le profil',
    changePhoto: 'Changer de photo',
    name: 'Ton nom',
    nameHint: 'Visible dans les classements et le fil.',
    level: 'Ton niveau',
    goals: 'Tes objectifs',
    levels: {
      beginner: 'Je vise mes premières tractions',
      intermediate: 'Je passe 8\u00a0tractions et 12\u00a0dips',
      advanced: 'J’ai le muscle-up, je vise le front lever',
    },
    goalHints: {
      strength: 'Des variantes plus dures, plus de lest',
      skills: 'Muscle-up, handstand, front lever',
      endurance: 'Plus de reps, moins de repos',
      weight: 'Du full body qui fait transpirer',
    },
  },
  permissions: {
    granted: 'C’est activé',
    denied: 'Désactivé. Tu peux l’activer dans les réglages du téléphone.',
    location: {
      title: 'Localisation',
      reason:
        'Pour voir les parcs autour de toi et faire un check-in. Ta position n’est jamais conservée.',
      action: 'Activer la localisation',
    },
    notifications: {
      title: 'Notifications',
      reason: 'Pour la fin du repos, un record validé ou un événement qui approche.',
      action: 'Activer les notifications',
    },
  },
  suspended: {
    title: 'Compte suspendu',
    message:
      'Un modérateur a suspendu ton compte. Tes données sont conservées, et tu peux toujours les exporter ou les supprimer.',
    reason: 'Motif',
    contest: 'Contester la décision',
  },
};
