import { defineExercises } from '../defineExercises';

export const CONDITIONING_EXERCISES = defineExercises(
  { movement: 'conditioning', category: 'Endurance', unit: 'reps', equipment: [] },
  [
    {
      id: 'jumping-jack',
      name: { en: 'Jumping jack', fr: 'Jumping jack' },
      difficulty: 1,
      cues: {
        en: ['Stay on the balls of your feet', 'Touch your hands overhead'],
        fr: ['Reste sur l’avant des pieds', 'Touche les mains au-dessus de la tête'],
      },
    },
    {
      id: 'high-knees',
      name: { en: 'High knees', fr: 'Montées de genoux' },
      difficulty: 1,
      unit: 'seconds',
      cues: {
        en: ['Lift your knees to hip height', 'Stay tall'],
        fr: ['Monte les genoux à hauteur de hanches', 'Garde le buste droit'],
      },
    },
    {
      id: 'mountain-climber',
      name: { en: 'Mountain climber', fr: 'Mountain climber' },
      difficulty: 2,
      cues: {
        en: ['Keep your shoulders over your hands', 'Keep your hips low'],
        fr: ['Garde les épaules au-dessus des mains', 'Garde le bassin bas'],
      },
    },
    {
      id: 'bear-crawl',
      name: { en: 'Bear crawl', fr: 'Marche de l’ours' },
      difficulty: 2,
      unit: 'seconds',
      cues: {
        en: ['Hover your knees just off the ground', 'Move the opposite hand and foot'],
        fr: ['Garde les genoux au ras du sol', 'Avance la main et le pied opposés'],
      },
    },
    {
      id: 'skater-jump',
      name: { en: 'Skater jump', fr: 'Saut du patineur' },
      difficulty: 2,
      cues: {
        en: ['Leap sideways onto one leg', 'Land softly'],
        fr: ['Bondis de côté sur une jambe', 'Amortis la réception'],
      },
    },
    {
      id: 'jump-squat',
      name: { en: 'Jump squat', fr: 'Squat sauté' },
      difficulty: 3,
      cues: {
        en: ['Jump from a full squat', 'Land quietly, knees over toes'],
        fr: ['Saute depuis un squat complet', 'Atterris sans bruit, genoux dans l’axe'],
      },
    },
    {
      id: 'burpee',
      name: { en: 'Burpee', fr: 'Burpee' },
      difficulty: 3,
      cues: {
        en: ['Touch your chest to the ground', 'Finish with a jump, hands overhead'],
        fr: ['Touche le sol avec la poitrine', 'Termine par un saut, mains en l’air'],
      },
    },
    {
      id: 'box-jump',
      name: { en: 'Box jump', fr: 'Saut sur box' },
      difficulty: 3,
      equipment: ['other'],
      cues: {
        en: ['Land with both feet fully on', 'Step back down'],
        fr: ['Pose les deux pieds en entier', 'Redescends en marchant'],
      },
    },
    {
      id: 'jumping-lunge',
      name: { en: 'Jumping lunge', fr: 'Fentes sautées' },
      difficulty: 4,
      cues: {
        en: ['Change legs in the air', 'Keep your torso upright'],
        fr: ['Change de jambe en l’air', 'Garde le buste droit'],
      },
    },
    {
      id: 'monkey-bar-traverse',
      name: { en: 'Monkey bar traverse', fr: 'Traversée d’échelle horizontale' },
      difficulty: 4,
      equipment: ['other'],
      unit: 'seconds',
      cues: {
        en: ['Swing from your hips', 'Keep your shoulders active'],
        fr: ['Balance-toi depuis les hanches', 'Garde les épaules actives'],
      },
    },
    {
      id: 'burpee-pull-up',
      name: { en: 'Burpee pull-up', fr: 'Burpee traction' },
      difficulty: 5,
      equipment: ['bars'],
      cues: {
        en: ['Start right under the bar', 'Turn the jump into the pull'],
        fr: ['Place-toi juste sous la barre', 'Enchaîne le saut et le tirage'],
      },
    },
  ],
);
