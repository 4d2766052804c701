import type { LocalizedText } from '../locale';

export const FILMING_TIPS = {
  barDiagonal: {
    en: 'Film at 45°, about 4\u00a0m away, with the bar and your feet in frame on every rep.',
    fr: 'Filme de trois quarts, à environ 4\u00a0m, avec la barre et tes pieds dans le cadre à chaque rep.',
  },
  aboveBar: {
    en: 'Hold the phone upright, about 5\u00a0m away, and leave room above the bar for your whole body.',
    fr: 'Filme à la verticale, à environ 5\u00a0m, en laissant de la place au-dessus de la barre.',
  },
  lockout: {
    en: 'Film from the side at chest height, so your elbows show at the top and the bottom.',
    fr: 'Filme de profil à hauteur de poitrine, pour qu’on voie tes coudes en haut comme en bas.',
  },
  floorSide: {
    en: 'Stand the phone on the ground, side on, with your hands and feet in frame.',
    fr: 'Pose le téléphone au sol, de profil, avec tes mains et tes pieds dans le cadre.',
  },
  leverSide: {
    en: 'Film exactly from the side, with the phone level and at the height of your body.',
    fr: 'Filme pile de profil, téléphone bien droit et à hauteur de ton corps.',
  },
  uprightSide: {
    en: 'Hold the phone upright, side on at hip height, with your whole body and the ground in frame.',
    fr: 'Filme à la verticale, de profil à hauteur de hanches, avec tout ton corps et le sol dans le cadre.',
  },
  front: {
    en: 'Face the camera, about 4\u00a0m away, and keep the ground in frame to show what is level.',
    fr: 'Place-toi face à l’objectif, à environ 4\u00a0m, et garde le sol dans le cadre comme repère.',
  },
} satisfies Record<string, LocalizedText>;
