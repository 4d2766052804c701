import { defineExercises } from '../defineExercises';

export const VERTICAL_PULL_EXERCISES = defineExercises(
  { movement: 'verticalPull', category: 'Strength', unit: 'reps', equipment: ['bars'] },
  [
    {
      id: 'prone-pull-down',
      name: { en: 'Prone pull-down', fr: 'Tirage vertical au sol' },
      difficulty: 1,
      equipment: [],
      cues: {
        en: [
          'Lie face down, chest lifted, arms overhead',
          'Drive your elbows to your ribs and squeeze',
        ],
        fr: ['Sur le ventre, buste décollé, bras devant', 'Ramène les coudes aux côtes et serre'],
      },
    },
    {
      id: 'scapular-pull-up',
      name: { en: 'Scapular pull-up', fr: 'Traction scapulaire' },
      difficulty: 1,
      cues: {
        en: ['Keep your arms straight', 'Pull your shoulders away from your ears'],
        fr: ['Garde les bras tendus', 'Éloigne les épaules des oreilles'],
      },
    },
    {
      id: 'jumping-pull-up',
      name: { en: 'Jumping pull-up', fr: 'Traction sautée' },
      difficulty: 2,
      cues: {
        en: ['Jump only as much as you need', 'Finish the pull with your back'],
        fr: ['Saute juste ce qu’il faut', 'Termine le tirage avec le dos'],
      },
    },
    {
      id: 'negative-pull-up',
      name: { en: 'Negative pull-up', fr: 'Traction négative' },
      difficulty: 3,
      cues: {
        en: ['Start with your chin over the bar', 'Take four seconds to lower'],
        fr: ['Pars menton au-dessus de la barre', 'Descends en quatre secondes'],
      },
    },
    {
      id: 'pull-up',
      name: { en: 'Pull-up', fr: 'Traction' },
      difficulty: 4,
      cues: {
        en: [
          'Start from straight arms, palms forward',
          'Drive your elbows down',
          'Clear the bar with your chin, no kicking',
        ],
        fr: [
          'Pars bras tendus, paumes vers l’avant',
          'Tire les coudes vers le bas',
          'Passe le menton sans battre des jambes',
        ],
      },
    },
    {
      id: 'chin-up',
      name: { en: 'Chin-up', fr: 'Traction supination' },
      difficulty: 4,
      cues: {
        en: ['Palms face you, shoulder-width apart', 'Lead with your chest'],
        fr: ['Paumes vers toi, largeur d’épaules', 'Monte la poitrine en premier'],
      },
    },
    {
      id: 'ring-pull-up',
      name: { en: 'Ring pull-up', fr: 'Traction aux anneaux' },
      difficulty: 4,
      equipment: ['rings'],
      cues: {
        en: ['Let the rings turn freely', 'Pull them to your chest'],
        fr: ['Laisse les anneaux tourner', 'Amène-les à la poitrine'],
      },
    },
    {
      id: 'wall-bar-pull-up',
      name: { en: 'Wall bar pull-up', fr: 'Traction à l’espalier' },
      difficulty: 4,
      equipment: ['wallbars'],
      cues: {
        en: ['Grip the top rung', 'Keep your feet off the rungs'],
        fr: ['Saisis le barreau du haut', 'Ne pose pas les pieds'],
      },
    },
    {
      id: 'commando-pull-up',
      name: { en: 'Commando pull-up', fr: 'Traction commando' },
      difficulty: 5,
      cues: {
        en: [
          'Stand in line with the bar, one hand ahead of the other',
          'Change shoulders on each rep',
        ],
        fr: ['Dans l’axe de la barre, une main devant l’autre', 'Change d’épaule à chaque rep'],
      },
    },
    {
      id: 'wide-pull-up',
      name: { en: 'Wide pull-up', fr: 'Traction large' },
      difficulty: 5,
      cues: {
        en: ['Grip well outside your shoulders', 'Keep your chest open'],
        fr: ['Prise bien plus large que les épaules', 'Garde la poitrine ouverte'],
      },
    },
    {
      id: 'chest-to-bar-pull-up',
      name: { en: 'Chest-to-bar pull-up', fr: 'Traction poitrine' },
      difficulty: 6,
      cues: {
        en: ['Pull fast from the bottom', 'Touch the bar below your collarbones'],
        fr: ['Tire fort dès le départ', 'Touche la barre sous les clavicules'],
      },
    },
    {
      id: 'l-sit-pull-up',
      name: { en: 'L-sit pull-up', fr: 'Traction en L-sit' },
      difficulty: 6,
      cues: {
        en: ['Hold your legs level', 'Do not swing'],
        fr: ['Garde les jambes à l’horizontale', 'Ne te balance pas'],
      },
    },
    {
      id: 'archer-pull-up',
      name: { en: 'Archer pull-up', fr: 'Traction archer' },
      difficulty: 7,
      cues: {
        en: ['Pull towards one hand', 'Keep the other arm straight'],
        fr: ['Tire vers une main', 'Garde l’autre bras tendu'],
      },
    },
    {
      id: 'typewriter-pull-up',
      name: { en: 'Typewriter pull-up', fr: 'Traction typewriter' },
      difficulty: 7,
      cues: {
        en: ['Stay high as you slide from hand to hand', 'Straighten each arm in turn'],
        fr: ['Reste en haut et glisse d’une main à l’autre', 'Tends chaque bras à son tour'],
      },
    },
    {
      id: 'negative-one-arm-pull-up',
      name: { en: 'Negative one-arm pull-up', fr: 'Traction à un bras négative' },
      difficulty: 9,
      cues: {
        en: ['Lock off at the top before you let go', 'Keep the shoulder active all the way down'],
        fr: ['Verrouille en haut avant de lâcher', 'Garde l’épaule active jusqu’en bas'],
      },
    },
    {
      id: 'one-arm-pull-up',
      name: { en: 'One-arm pull-up', fr: 'Traction à un bras' },
      difficulty: 10,
      cues: {
        en: ['Set your shoulder before you pull', 'Bring the opposite shoulder to the bar'],
        fr: ['Engage l’épaule avant de tirer', 'Amène l’épaule opposée à la barre'],
      },
    },
  ],
);
