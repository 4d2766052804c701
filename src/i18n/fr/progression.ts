import type { progression as english } from '../en/progression';
import type { Translation } from '../translation';

export const progression: Translation<typeof english> = {
  streak: {
    weeks: '{{count, number}} sem. d’affilée',
    start: 'Prends le rythme',
    thisWeek: '{{done}}/{{target}} cette semaine',
  },
  ladders: 'Progressions',
  ladder: 'Progression',
  rule: 'Atteins l’objectif d’une étape sur deux séances, sans assistance, pour passer à la suivante.',
  started: 'En cours',
  finished: 'Terminées',
  notStarted: 'À découvrir',
  stepNumber: 'Étape {{number}} sur {{total}}',
  target: 'Objectif {{target}}',
  metCount: 'Séances réussies\u00a0: {{done}} sur {{required}}',
  lastTime: 'La dernière fois',
  stepStates: { completed: 'Validée', skipped: 'Dépassée', current: 'Tu en es là' },
  unlocked: 'Étape débloquée',
  withinReach: 'Prochaine étape en vue',
  trainStep: 'Travailler cette étape',
  topTitle: 'Progression terminée',
  topMessage: 'Tu as atteint l’objectif le plus dur. Filme-le pour l’Arène.',
  openArena: 'Aller dans l’Arène',
};
