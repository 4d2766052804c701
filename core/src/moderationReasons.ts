import type { LocalizedText } from './locale';

export const PRESET_REASONS = {
  places: {
    duplicate: { en: 'Already on the map', fr: 'Déjà sur la carte' },
    private: { en: 'Not open to the public', fr: 'Fermé au public' },
    unsuitable: { en: 'Not a place to train', fr: 'On ne peut pas s’y entraîner' },
    unverifiable: { en: 'Could not be verified', fr: 'Impossible à vérifier' },
  },
  corrections: {
    correct: { en: 'The listing is right', fr: 'La fiche est correcte' },
    fixed: { en: 'Already corrected', fr: 'Déjà corrigé' },
    unverifiable: { en: 'Could not be verified', fr: 'Impossible à vérifier' },
  },
  photos: {
    unrelated: { en: 'Does not show the place', fr: 'Ne montre pas le spot' },
    quality: { en: 'Blurry or too dark', fr: 'Floue ou trop sombre' },
    people: { en: 'People can be recognised', fr: 'Personnes reconnaissables' },
    inappropriate: { en: 'Inappropriate', fr: 'Inappropriée' },
  },
  reports: {
    fixed: { en: 'Already fixed', fr: 'Déjà réglé' },
    duplicate: { en: 'Already reported', fr: 'Déjà signalé' },
    unverifiable: { en: 'Could not be verified', fr: 'Impossible à vérifier' },
  },
  records: {
    standard: { en: 'The standard is not met', fr: 'Les critères ne sont pas respectés' },
    framing: { en: 'The body is out of frame', fr: 'Le corps sort du cadre' },
    edited: {
      en: 'The video is cut or its speed is changed',
      fr: 'La vidéo est coupée ou sa vitesse modifiée',
    },
    wrongSkill: { en: 'It is not this skill', fr: 'Ce n’est pas cette figure' },
    notAuthor: { en: 'It is someone else’s video', fr: 'C’est la vidéo de quelqu’un d’autre' },
    reps: { en: 'Some reps were incomplete', fr: 'Certaines reps sont incomplètes' },
    seconds: { en: 'The hold was shorter', fr: 'Le maintien est plus court' },
  },
  content: {
    harassment: { en: 'Insults, harassment or hate', fr: 'Insultes, harcèlement ou haine' },
    inappropriate: { en: 'Sexual or violent content', fr: 'Contenu sexuel ou violent' },
    spam: { en: 'Spam or advertising', fr: 'Spam ou publicité' },
    fake: { en: 'Impersonation or faked content', fr: 'Usurpation ou contenu truqué' },
    privacy: {
      en: 'Exposes someone without their consent',
      fr: 'Expose quelqu’un sans son accord',
    },
  },
} satisfies Record<string, Record<string, LocalizedText>>;

const ALL_PRESETS = Object.values(PRESET_REASONS).flatMap(presets => Object.values(presets));

/** Returns a preset in both languages, and a moderator's own words unchanged. */
export function translateReason(reason: string): LocalizedText {
  return (
    ALL_PRESETS.find(({ en, fr }) => reason === en || reason === fr) ?? { en: reason, fr: reason }
  );
}
