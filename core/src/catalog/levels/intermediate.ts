import { definePlan } from '../definePlan';

export const INTERMEDIATE_PLANS = [
  definePlan({
    id: 'push-pull-legs',
    name: { en: 'Push, pull, legs', fr: 'Push, pull, jambes' },
    description: {
      en: 'One day for each, in the rep ranges that build strength. Add load when it gets easy.',
      fr: 'Un jour pour chaque, en séries de force. Leste-toi quand ça devient facile.',
    },
    level: 'intermediate',
    goals: ['strength'],
    daysPerWeek: 3,
    days: [
      {
        name: { en: 'Push', fr: 'Push' },
        items: [
          { exerciseId: 'dip', sets: 4, reps: 8, restSec: 120 },
          { exerciseId: 'pike-push-up', sets: 3, reps: 8, restSec: 120 },
          { exerciseId: 'diamond-push-up', sets: 3, reps: 10, restSec: 90 },
          { exerciseId: 'ring-push-up', sets: 3, reps: 8, restSec: 90 },
          { exerciseId: 'hollow-hold', sets: 3, holdSec: 30, restSec: 60 },
        ],
      },
      {
        name: { en: 'Pull', fr: 'Pull' },
        items: [
          { exerciseId: 'pull-up', sets: 4, reps: 6, restSec: 150 },
          { exerciseId: 'chin-up', sets: 3, reps: 6, restSec: 120 },
          { exerciseId: 'ring-row', sets: 3, reps: 10, restSec: 90 },
          { exerciseId: 'hanging-leg-raise', sets: 3, reps: 8, restSec: 90 },
          { exerciseId: 'dead-hang', sets: 2, holdSec: 40, restSec: 60 },
        ],
      },
      {
        name: { en: 'Legs', fr: 'Jambes' },
        items: [
          { exerciseId: 'box-pistol-squat', sets: 4, reps: 6, restSec: 120 },
          { exerciseId: 'bulgarian-split-squat', sets: 3, reps: 10, restSec: 90 },
          {
            exerciseId: 'single-leg-glute-bridge',
            sets: 3,
            reps: 12,
            restSec: 60,
            isLinkedToNext: true,
          },
          { exerciseId: 'calf-raise', sets: 3, reps: 20, restSec: 60 },
          { exerciseId: 'side-plank', sets: 4, holdSec: 30, restSec: 45 },
        ],
      },
    ],
  }),
  definePlan({
    id: 'road-to-muscle-up',
    name: { en: 'Road to the muscle-up', fr: 'Objectif muscle-up' },
    description: {
      en: 'Explosive pulls and the transition, with a day for the handstand and levers.',
      fr: 'Tirages explosifs et transition, avec un jour pour le handstand et les leviers.',
    },
    level: 'intermediate',
    goals: ['skills'],
    daysPerWeek: 3,
    days: [
      {
        name: { en: 'Explosive pull', fr: 'Tirage explosif' },
        items: [
          { exerciseId: 'high-pull-up', sets: 5, reps: 3, restSec: 150 },
          { exerciseId: 'jumping-muscle-up', sets: 3, reps: 5, restSec: 120 },
          { exerciseId: 'straight-bar-dip', sets: 3, reps: 8, restSec: 120 },
          { exerciseId: 'hanging-leg-raise', sets: 3, reps: 8, restSec: 90 },
        ],
      },
      {
        name: { en: 'Balance and levers', fr: 'Équilibre et leviers' },
        items: [
          { exerciseId: 'wall-handstand', sets: 4, holdSec: 30, restSec: 90 },
          { exerciseId: 'tuck-front-lever', sets: 4, holdSec: 10, restSec: 120 },
          { exerciseId: 'planche-lean', sets: 3, holdSec: 20, restSec: 90 },
          { exerciseId: 'l-sit', sets: 4, holdSec: 8, restSec: 90 },
          { exerciseId: 'cossack-squat', sets: 3, reps: 10, restSec: 60 },
        ],
      },
      {
        name: { en: 'Transition', fr: 'Transition' },
        items: [
          { exerciseId: 'negative-muscle-up', sets: 4, reps: 3, restSec: 150 },
          { exerciseId: 'pullover', sets: 3, reps: 3, restSec: 120 },
          { exerciseId: 'pull-up', sets: 3, reps: 8, restSec: 120, isLinkedToNext: true },
          { exerciseId: 'dip', sets: 3, reps: 10, restSec: 120 },
          { exerciseId: 'skin-the-cat', sets: 3, reps: 3, restSec: 90 },
        ],
      },
    ],
  }),
  definePlan({
    id: 'sets-and-reps',
    name: { en: 'Sets and reps', fr: 'Sets and reps' },
    description: {
      en: 'Classic street volume: the basics in supersets, on short rests.',
      fr: 'Le volume à l’ancienne\u00a0: les bases en supersets, avec peu de repos.',
    },
    level: 'intermediate',
    goals: ['endurance'],
    daysPerWeek: 3,
    days: [
      {
        name: { en: 'Bar volume', fr: 'Volume à la barre' },
        items: [
          { exerciseId: 'pull-up', sets: 5, reps: 5, restSec: 60, isLinkedToNext: true },
          { exerciseId: 'dip', sets: 5, reps: 8, restSec: 75 },
          { exerciseId: 'row', sets: 3, reps: 12, restSec: 45, isLinkedToNext: true },
          { exerciseId: 'push-up', sets: 3, reps: 15, restSec: 60 },
        ],
      },
      {
        name: { en: 'Legs and abs', fr: 'Jambes et abdos' },
        items: [
          { exerciseId: 'squat', sets: 4, reps: 25, restSec: 45 },
          { exerciseId: 'jumping-lunge', sets: 3, reps: 16, restSec: 60 },
          { exerciseId: 'hanging-knee-raise', sets: 4, reps: 12, restSec: 45 },
          { exerciseId: 'wall-sit', sets: 3, holdSec: 45, restSec: 45 },
        ],
      },
      {
        name: { en: 'Full round', fr: 'Tour complet' },
        items: [
          { exerciseId: 'chin-up', sets: 4, reps: 6, restSec: 45, isLinkedToNext: true },
          { exerciseId: 'push-up', sets: 4, reps: 15, restSec: 45, isLinkedToNext: true },
          { exerciseId: 'jump-squat', sets: 4, reps: 12, restSec: 90 },
          { exerciseId: 'plank', sets: 3, holdSec: 45, restSec: 45 },
        ],
      },
    ],
  }),
  definePlan({
    id: 'park-conditioning',
    name: { en: 'Park conditioning', fr: 'Cardio au parc' },
    description: {
      en: 'Four brisk days that keep your heart rate up and your strength intact.',
      fr: 'Quatre séances rythmées pour faire monter le cardio sans perdre en force.',
    },
    level: 'intermediate',
    goals: ['weight'],
    daysPerWeek: 4,
    days: [
      {
        name: { en: 'Full body', fr: 'Full body' },
        items: [
          { exerciseId: 'burpee', sets: 4, reps: 10, restSec: 60 },
          { exerciseId: 'row', sets: 4, reps: 10, restSec: 45, isLinkedToNext: true },
          { exerciseId: 'push-up', sets: 4, reps: 12, restSec: 60 },
          { exerciseId: 'mountain-climber', sets: 3, reps: 30, restSec: 45 },
        ],
      },
      {
        name: { en: 'Jumps', fr: 'Sauts' },
        items: [
          { exerciseId: 'jump-squat', sets: 4, reps: 12, restSec: 60 },
          { exerciseId: 'skater-jump', sets: 4, reps: 20, restSec: 45 },
          { exerciseId: 'lunge', sets: 3, reps: 20, restSec: 45 },
          { exerciseId: 'v-up', sets: 3, reps: 12, restSec: 45 },
        ],
      },
      {
        name: { en: 'Upper body', fr: 'Haut du corps' },
        items: [
          { exerciseId: 'chin-up', sets: 4, reps: 5, restSec: 60, isLinkedToNext: true },
          { exerciseId: 'dip', sets: 4, reps: 8, restSec: 75 },
          { exerciseId: 'bear-crawl', sets: 3, holdSec: 40, restSec: 45 },
          { exerciseId: 'hanging-knee-raise', sets: 3, reps: 12, restSec: 45 },
        ],
      },
      {
        name: { en: 'Finisher', fr: 'Finisher' },
        items: [
          { exerciseId: 'high-knees', sets: 4, holdSec: 30, restSec: 30 },
          { exerciseId: 'step-up', sets: 3, reps: 20, restSec: 45 },
          { exerciseId: 'hindu-push-up', sets: 3, reps: 10, restSec: 45 },
          { exerciseId: 'burpee', sets: 3, reps: 10, restSec: 60 },
          { exerciseId: 'plank', sets: 3, holdSec: 45, restSec: 45 },
        ],
      },
    ],
  }),
];
