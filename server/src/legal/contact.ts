import type { LegalTemplate } from './document';

export const contact: LegalTemplate = {
  en: ({ name, address, email }) => ({
    title: 'Contact',
    sections: [
      [
        'Write to us',
        `For help, to report abuse, to contest a decision or to ask about your data, write to ${email}.`,
      ],
      ['Publisher', name, address],
    ],
  }),
  fr: ({ name, address, email }) => ({
    title: 'Contact',
    sections: [
      [
        'Nous écrire',
        `Pour obtenir de l’aide, signaler un abus, contester une décision ou exercer tes droits, écris à ${email}.`,
      ],
      ['Éditeur', name, address],
    ],
  }),
};
