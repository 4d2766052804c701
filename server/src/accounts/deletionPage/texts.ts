const en = {
  title: 'Delete your Traction account',
  effects:
    'Deleting your account removes your profile, workouts, records, photos, videos, follows, reactions and check-ins, and cancels your future events. Your reviews, places and equipment votes stay, without your name. This cannot be undone.',
  subscription:
    'It does not cancel Traction Pro: cancel that in the App Store or Google Play first.',
  inApp:
    'In the app, open Profile, then Settings, then Delete account. Without the app, confirm who you are below.',
  apple: 'Continue with Apple',
  google: 'Continue with Google',
  email: 'E-mail address that you sign in with',
  sendCode: 'Send me a code',
  code: 'Code from the e-mail',
  continue: 'Continue',
  confirm: 'Delete my account for good',
  deleted: 'Your account has been deleted.',
  noAccount: 'No Traction account uses this sign-in.',
  expired: 'This request was cancelled or has expired.',
  restart: 'Start again',
  contact: 'Need help? Contact us',
};

const fr: typeof en = {
  title: 'Supprimer ton compte Traction',
  effects:
    'La suppression efface ton profil, tes séances, records, photos, vidéos, abonnements, réactions et check-ins, et annule tes événements à venir. Tes avis, spots et votes d’équipement restent, sans ton nom. Elle est définitive.',
  subscription:
    'Elle ne résilie pas Traction Pro\u00a0: résilie-le d’abord dans l’App Store ou sur Google Play.',
  inApp:
    'Dans l’app, ouvre Profil, puis Réglages, puis Supprimer le compte. Sans l’app, confirme ton identité ci-dessous.',
  apple: 'Continuer avec Apple',
  google: 'Continuer avec Google',
  email: 'Adresse e-mail de connexion',
  sendCode: 'Recevoir un code',
  code: 'Code reçu par e-mail',
  continue: 'Continuer',
  confirm: 'Supprimer définitivement mon compte',
  deleted: 'Ton compte a été supprimé.',
  noAccount: 'Aucun compte Traction n’utilise cette connexion.',
  expired: 'Cette demande a été annulée ou a expiré.',
  restart: 'Recommencer',
  contact: 'Besoin d’aide\u00a0? Contacte-nous',
};

export type DeletionTexts = typeof en;

export const DELETION_TEXTS = { en, fr };
