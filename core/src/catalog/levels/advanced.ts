import { definePlan } from '../definePlan';

export const ADVANCED_PLANS = [
  definePlan({
    id: 'one-arm-strength',
    name: { en: 'One-arm strength', fr: 'Force à un bras' },
    description: {
      en: 'Low reps and long rests, on the way to one-arm pulls and presses.',
      fr: 'Peu de reps et de longs repos, en route vers la traction et les pompes à un bras.',
    },
    level: 'advanced',
    goals: ['strength'],
    daysPerWeek: 4,
    days: [
      {
        name: { en: 'Heavy pull', fr: 'Pull lourd' },
        items: [
          { exerciseId: 'negative-one-arm-pull-up', sets: 4, reps: 2, restSec: 180 },
          { exerciseId: 'archer-pull-up', sets: 4, reps: 4, restSec: 180 },
          { exerciseId: 'tuck-front-lever-row', sets: 3, reps: 6, restSec: 150 },
          { exerciseId: 'toes-to-bar', sets: 3, reps: 10, restSec: 90 },
        ],
      },
      {
        name: { en: 'Heavy push', fr: 'Push lourd' },
        items: [
          { exerciseId: 'wall-handstand-push-up', sets: 4, reps: 5, restSec: 180 },
          { exerciseId: 'one-arm-push-up', sets: 4, reps: 4, restSec: 150 },
          { exerciseId: 'ring-dip', sets: 4, reps: 8, restSec: 150 },
          { exerciseId: 'l-sit', sets: 3, holdSec: 20, restSec: 90 },
        ],
      },
      {
        name: { en: 'Legs', fr: 'Jambes' },
        items: [
          { exerciseId: 'pistol-squat', sets: 4, reps: 6, restSec: 120 },
          { exerciseId: 'nordic-curl', sets: 3, reps: 4, restSec: 150 },
          { exerciseId: 'shrimp-squat', sets: 3, reps: 6, restSec: 120 },
          { exerciseId: 'dragon-flag', sets: 3, reps: 5, restSec: 120 },
        ],
      },
      {
        name: { en: 'Power', fr: 'Puissance' },
        items: [
          { exerciseId: 'muscle-up', sets: 5, reps: 3, restSec: 180 },
          { exerciseId: 'chest-to-bar-pull-up', sets: 3, reps: 8, restSec: 150 },
          { exerciseId: 'russian-dip', sets: 3, reps: 6, restSec: 150 },
          { exerciseId: 'clap-push-up', sets: 3, reps: 8, restSec: 120 },
        ],
      },
    ],
  }),
  definePlan({
    id: 'levers-and-planche',
    name: { en: 'Levers and planche', fr: 'Front lever et planche' },
    description: {
      en: 'Straight-arm holds while you are fresh, then the strength that supports them.',
      fr: 'Les statiques bras tendus en début de séance, puis la force qui les soutient.',
    },
    level: 'advanced',
    goals: ['skills'],
    daysPerWeek: 4,
    days: [
      {
        name: { en: 'Planche', fr: 'Planche' },
        items: [
          { exerciseId: 'handstand', sets: 4, holdSec: 20, restSec: 90 },
          { exerciseId: 'advanced-tuck-planche', sets: 5, holdSec: 8, restSec: 180 },
          { exerciseId: 'tuck-planche-push-up', sets: 3, reps: 4, restSec: 150 },
          { exerciseId: 'pseudo-planche-push-up', sets: 3, reps: 8, restSec: 120 },
        ],
      },
      {
        name: { en: 'Front lever', fr: 'Front lever' },
        items: [
          { exerciseId: 'straddle-front-lever', sets: 5, holdSec: 6, restSec: 180 },
          { exerciseId: 'advanced-tuck-front-lever', sets: 3, holdSec: 15, restSec: 150 },
          { exerciseId: 'tuck-front-lever-row', sets: 3, reps: 6, restSec: 150 },
          { exerciseId: 'dragon-flag', sets: 3, reps: 5, restSec: 120 },
        ],
      },
      {
        name: { en: 'Flag and legs', fr: 'Drapeau et jambes' },
        items: [
          { exerciseId: 'tuck-human-flag', sets: 4, holdSec: 8, restSec: 150 },
          { exerciseId: 'floor-l-sit', sets: 4, holdSec: 15, restSec: 90 },
          { exerciseId: 'pistol-squat', sets: 4, reps: 6, restSec: 120 },
          { exerciseId: 'back-bridge', sets: 3, holdSec: 20, restSec: 60 },
        ],
      },
      {
        name: { en: 'Rings', fr: 'Anneaux' },
        items: [
          { exerciseId: 'ring-muscle-up', sets: 4, reps: 3, restSec: 180 },
          { exerciseId: 'back-lever', sets: 4, holdSec: 8, restSec: 150 },
          { exerciseId: 'tuck-planche', sets: 3, holdSec: 15, restSec: 120 },
          { exerciseId: 'ring-face-pull', sets: 3, reps: 12, restSec: 60 },
        ],
      },
    ],
  }),
  definePlan({
    id: 'bar-endurance',
    name: { en: 'Bar endurance', fr: 'Endurance à la barre' },
    description: {
      en: 'Long competition-style rounds for athletes who own the basics.',
      fr: 'De longs enchaînements façon compétition, quand les bases sont acquises.',
    },
    level: 'advanced',
    goals: ['endurance', 'weight'],
    daysPerWeek: 3,
    days: [
      {
        name: { en: 'Bar rounds', fr: 'Tours à la barre' },
        items: [
          { exerciseId: 'muscle-up', sets: 5, reps: 3, restSec: 30, isLinkedToNext: true },
          { exerciseId: 'straight-bar-dip', sets: 5, reps: 10, restSec: 30, isLinkedToNext: true },
          { exerciseId: 'pull-up', sets: 5, reps: 10, restSec: 150 },
          { exerciseId: 'push-up', sets: 4, reps: 30, restSec: 60 },
        ],
      },
      {
        name: { en: 'Leg rounds', fr: 'Tours de jambes' },
        items: [
          { exerciseId: 'pistol-squat', sets: 4, reps: 8, restSec: 60 },
          { exerciseId: 'jumping-lunge', sets: 4, reps: 24, restSec: 45, isLinkedToNext: true },
          { exerciseId: 'jump-squat', sets: 4, reps: 20, restSec: 90 },
          { exerciseId: 'toes-to-bar', sets: 4, reps: 12, restSec: 60 },
        ],
      },
      {
        name: { en: 'Long round', fr: 'Grand tour' },
        items: [
          { exerciseId: 'burpee-pull-up', sets: 5, reps: 10, restSec: 75 },
          { exerciseId: 'dip', sets: 4, reps: 20, restSec: 45, isLinkedToNext: true },
          { exerciseId: 'row', sets: 4, reps: 20, restSec: 75 },
          { exerciseId: 'hollow-hold', sets: 3, holdSec: 45, restSec: 45 },
          { exerciseId: 'dead-hang', sets: 2, holdSec: 60, restSec: 60 },
        ],
      },
    ],
  }),
];
