import { TERMS_VERSION } from '@traction/core/profile';
import type { LegalTemplate } from './document';

export const terms: LegalTemplate = {
  en: ({ name, email }) => ({
    title: 'Terms of use',
    sections: [
      [
        'The service',
        `Traction is run by ${name}. You accept these terms (version ${TERMS_VERSION}) by signing in. You must be at least 15 years old.`,
      ],
      [
        'Train safely',
        'You train at your own risk. Plans and cues are general guidance, not medical advice. Places and their equipment are described by athletes and open data: inspect the equipment before you use it. Meet-ups are organised by athletes, not by us.',
      ],
      [
        'What you post',
        'You keep the rights to your reviews, photos and videos, and allow us to store, resize and show them in Traction. Post only what is yours, with the consent of anyone shown. Facts that you add about a place may be reused under the Open Database Licence.',
      ],
      [
        'What is not tolerated',
        'Harassment, hate, sexual or violent content, spam, impersonation, faked records and anything illegal are not tolerated. You can report content and block any athlete in the app.',
        `Moderators can remove content and suspend an account, and tell you why. To contest a decision, write to ${email}.`,
      ],
      [
        'Traction Pro',
        'Pro is an optional monthly or yearly subscription, billed by the App Store or Google Play at the price shown there. It renews unless you cancel it in the store at least 24 hours before the period ends. The store handles refunds. When Pro ends, you keep all your data.',
      ],
      [
        'Ending and changes',
        'You can delete your account at any time. We provide the service with care but cannot promise that it is always available or exact. Nothing here limits your legal rights as a consumer. A new version of these terms is published on this page.',
      ],
    ],
  }),
  fr: ({ name, email }) => ({
    title: 'Conditions d’utilisation',
    sections: [
      [
        'Le service',
        `Traction est exploité par ${name}. En te connectant, tu acceptes ces conditions (version ${TERMS_VERSION}). Tu dois avoir au moins 15 ans.`,
      ],
      [
        'Entraîne-toi prudemment',
        'Tu t’entraînes sous ta propre responsabilité. Les programmes et les consignes sont des conseils généraux, pas un avis médical. Les spots et leurs équipements sont décrits par les athlètes et par des données ouvertes\u00a0: vérifie le matériel avant de l’utiliser. Les rencontres sont organisées par les athlètes, pas par nous.',
      ],
      [
        'Ce que tu publies',
        'Tu gardes tes droits sur tes avis, photos et vidéos, et tu nous autorises à les stocker, les redimensionner et les afficher dans Traction. Ne publie que ce qui t’appartient, avec l’accord des personnes visibles. Les informations que tu ajoutes sur un spot peuvent être réutilisées sous licence ODbL.',
      ],
      [
        'Ce qui n’est pas toléré',
        'Le harcèlement, la haine, les contenus sexuels ou violents, le spam, l’usurpation d’identité, les records truqués et tout contenu illégal sont interdits. Tu peux signaler un contenu et bloquer un athlète dans l’app.',
        `Les modérateurs peuvent retirer un contenu et suspendre un compte, en t’indiquant le motif. Pour contester une décision, écris à ${email}.`,
      ],
      [
        'Traction Pro',
        'Pro est un abonnement mensuel ou annuel facultatif, facturé par l’App Store ou Google Play au prix affiché. Il se renouvelle, sauf résiliation dans le store au moins 24 heures avant la fin de la période. Les remboursements relèvent du store. Quand Pro prend fin, tu gardes toutes tes données.',
      ],
      [
        'Fin et modifications',
        'Tu peux supprimer ton compte à tout moment. Nous fournissons le service avec soin, sans pouvoir garantir qu’il soit toujours disponible ou exact. Rien ici ne limite tes droits de consommateur. Toute nouvelle version de ces conditions est publiée sur cette page.',
      ],
    ],
  }),
};
