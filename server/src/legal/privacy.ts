import type { LegalTemplate } from './document';

export const privacy: LegalTemplate = {
  en: ({ name, address, email }) => ({
    title: 'Privacy policy',
    sections: [
      [
        'Who is responsible',
        `${name}, ${address}, is the data controller. Traction shows no ads, has no trackers or analytics, and sells no data.`,
      ],
      [
        'What we store',
        'To provide the service: your Apple or Google identifier or your sign-in e-mail address; your name, photo and preferences; your workouts, records, videos, photos, reviews, votes, reports, check-ins, follows, reactions and events; your phone’s push token; and the state of your subscription. We never see your payment details.',
      ],
      [
        'Your position',
        'Your position is sent to find places and events near you and to confirm a check-in. It is neither stored nor logged: a check-in keeps only the place and the time. Without location access, our own server estimates your town from your IP address, which we do not store. Position metadata is removed from every photo and video that we serve.',
      ],
      [
        'Who sees what',
        'Signed-in athletes see your name, photo, level, badges, follows, validated records and their videos, reviews, workout summaries and the events that you join. Your check-ins and the park of a workout are shown only to athletes whom you follow and who follow you, unless you change this in Settings. Pending photos and videos are seen only by you and the moderators.',
      ],
      [
        'Other companies',
        'Apple and Google handle sign-in, push notifications, payments and map tiles under their own policies. Our hosting and mail providers process data on our behalf.',
      ],
      [
        'How long',
        'We keep your data until you delete it or your account. A rejected video is deleted after 30 days, and an unused upload after one day. After deletion, your reviews, places and equipment votes stay without your name, and the store’s reference of a purchase stays without any link to you. Deleted data leaves our backups when they are replaced.',
      ],
      [
        'Your rights',
        `Settings lets you correct your profile, export all your data and delete your account. For any other request, write to ${email}. You can also complain to your data protection authority, which in France is the CNIL.`,
      ],
    ],
  }),
  fr: ({ name, address, email }) => ({
    title: 'Politique de confidentialité',
    sections: [
      [
        'Responsable du traitement',
        `${name}, ${address}. Traction n’affiche aucune publicité, n’utilise ni traceur ni mesure d’audience, et ne vend aucune donnée.`,
      ],
      [
        'Ce que nous conservons',
        'Pour fournir le service\u00a0: ton identifiant Apple ou Google ou ton adresse e-mail de connexion\u00a0; ton nom, ta photo et tes préférences\u00a0; tes séances, records, vidéos, photos, avis, votes, signalements, check-ins, abonnements, réactions et événements\u00a0; le jeton de notification de ton téléphone\u00a0; et l’état de ton abonnement Pro. Nous ne voyons jamais tes moyens de paiement.',
      ],
      [
        'Ta position',
        'Ta position est envoyée pour trouver les spots et les événements proches et pour confirmer un check-in. Elle n’est ni conservée ni journalisée\u00a0: un check-in ne garde que le spot et l’heure. Sans accès à la localisation, notre propre serveur estime ta ville d’après ton adresse IP, que nous ne conservons pas. Les métadonnées de position sont retirées de toutes les photos et vidéos diffusées.',
      ],
      [
        'Qui voit quoi',
        'Les athlètes connectés voient ton nom, ta photo, ton niveau, tes badges, tes abonnements, tes records validés et leurs vidéos, tes avis, le résumé de tes séances et les événements auxquels tu participes. Tes check-ins et le parc d’une séance ne sont visibles que des athlètes que tu suis et qui te suivent, sauf choix différent dans les Réglages. Les photos et vidéos en attente ne sont visibles que de toi et des modérateurs.',
      ],
      [
        'Autres sociétés',
        'Apple et Google assurent la connexion, les notifications, les paiements et le fond de carte selon leurs propres règles. Nos prestataires d’hébergement et d’e-mail traitent des données pour notre compte.',
      ],
      [
        'Durée de conservation',
        'Nous gardons tes données jusqu’à ce que tu les supprimes ou que tu supprimes ton compte. Une vidéo refusée est effacée après 30 jours, et un envoi inutilisé après un jour. Après la suppression, tes avis, spots et votes d’équipement restent, sans ton nom, et la référence d’un achat reste, sans lien avec toi. Les données supprimées disparaissent de nos sauvegardes à leur renouvellement.',
      ],
      [
        'Tes droits',
        `Les Réglages te permettent de corriger ton profil, d’exporter toutes tes données et de supprimer ton compte. Pour toute autre demande, écris à ${email}. Tu peux aussi saisir ton autorité de protection des données, la CNIL en France.`,
      ],
    ],
  }),
};
