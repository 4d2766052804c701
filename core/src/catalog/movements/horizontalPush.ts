import { defineExercises } from '../defineExercises';

export const HORIZONTAL_PUSH_EXERCISES = defineExercises(
  { movement: 'horizontalPush', category: 'Strength', unit: 'reps', equipment: [] },
  [
    {
      id: 'incline-push-up',
      name: { en: 'Incline push-up', fr: 'Pompes inclinées' },
      difficulty: 1,
      cues: {
        en: ['Put your hands on a bench, a step or a wall', 'Bring your chest to the edge'],
        fr: ['Pose les mains sur un banc, une marche ou un mur', 'Amène la poitrine au bord'],
      },
    },
    {
      id: 'knee-push-up',
      name: { en: 'Knee push-up', fr: 'Pompes sur les genoux' },
      difficulty: 2,
      cues: {
        en: ['Keep a line from knees to head', 'Lower your chest to the ground'],
        fr: ['Aligne genoux, bassin et tête', 'Descends la poitrine au sol'],
      },
    },
    {
      id: 'push-up',
      name: { en: 'Push-up', fr: 'Pompes' },
      difficulty: 3,
      cues: {
        en: [
          'Hands under your shoulders, body braced',
          'Keep your elbows at about 45 degrees',
          'Lock out on every rep',
        ],
        fr: [
          'Mains sous les épaules, corps gainé',
          'Garde les coudes à 45 degrés environ',
          'Tends les bras à chaque rep',
        ],
      },
    },
    {
      id: 'wide-push-up',
      name: { en: 'Wide push-up', fr: 'Pompes larges' },
      difficulty: 3,
      cues: {
        en: ['Set your hands well outside your shoulders', 'Keep your forearms vertical'],
        fr: ['Écarte les mains au-delà des épaules', 'Garde les avant-bras verticaux'],
      },
    },
    {
      id: 'diamond-push-up',
      name: { en: 'Diamond push-up', fr: 'Pompes diamant' },
      difficulty: 4,
      cues: {
        en: ['Join your thumbs and index fingers', 'Keep your elbows close'],
        fr: ['Joins les pouces et les index', 'Garde les coudes près du corps'],
      },
    },
    {
      id: 'decline-push-up',
      name: { en: 'Decline push-up', fr: 'Pompes déclinées' },
      difficulty: 4,
      cues: {
        en: ['Put your feet on a bench or a step', 'Do not let your hips sag'],
        fr: ['Pose les pieds sur un banc ou une marche', 'Ne laisse pas tomber le bassin'],
      },
    },
    {
      id: 'deep-push-up',
      name: { en: 'Deep push-up', fr: 'Pompes profondes' },
      difficulty: 4,
      equipment: ['parallettes'],
      cues: {
        en: ['Lower your chest below your hands', 'Pause in the stretch'],
        fr: ['Descends la poitrine sous les mains', 'Marque un temps en bas'],
      },
    },
    {
      id: 'ring-push-up',
      name: { en: 'Ring push-up', fr: 'Pompes aux anneaux' },
      difficulty: 5,
      equipment: ['rings'],
      cues: {
        en: ['Keep the rings close', 'Turn them out at the top'],
        fr: ['Garde les anneaux près du corps', 'Tourne-les vers l’extérieur en haut'],
      },
    },
    {
      id: 'clap-push-up',
      name: { en: 'Clap push-up', fr: 'Pompes claquées' },
      difficulty: 5,
      category: 'Freestyle',
      cues: {
        en: ['Push the ground away hard', 'Land on soft elbows'],
        fr: ['Repousse le sol très fort', 'Amortis avec les coudes'],
      },
    },
    {
      id: 'archer-push-up',
      name: { en: 'Archer push-up', fr: 'Pompes archer' },
      difficulty: 6,
      cues: {
        en: ['Lower over one hand', 'Keep the other arm straight'],
        fr: ['Descends sur une main', 'Garde l’autre bras tendu'],
      },
    },
    {
      id: 'pseudo-planche-push-up',
      name: { en: 'Pseudo planche push-up', fr: 'Pompes pseudo-planche' },
      difficulty: 6,
      cues: {
        en: ['Lean your shoulders past your hands', 'Keep the lean as you press'],
        fr: ['Avance les épaules devant les mains', 'Garde l’inclinaison en poussant'],
      },
    },
    {
      id: 'one-arm-push-up',
      name: { en: 'One-arm push-up', fr: 'Pompes à un bras' },
      difficulty: 8,
      cues: {
        en: ['Spread your feet wide', 'Keep your shoulders level'],
        fr: ['Écarte bien les pieds', 'Garde les épaules de niveau'],
      },
    },
    {
      id: 'tuck-planche-push-up',
      name: { en: 'Tuck planche push-up', fr: 'Pompes en tuck planche' },
      difficulty: 8,
      equipment: ['parallettes'],
      cues: {
        en: ['Keep your hips at shoulder height', 'Round your upper back at the top'],
        fr: ['Garde le bassin à hauteur d’épaules', 'Arrondis le haut du dos en haut'],
      },
    },
  ],
);
