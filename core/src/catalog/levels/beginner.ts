import { definePlan } from '../definePlan';

export const BEGINNER_PLANS = [
  definePlan({
    id: 'first-pull-up',
    name: { en: 'First pull-up', fr: 'Première traction' },
    description: {
      en: 'Three full-body days that build up to your first pull-up and dip.',
      fr: 'Trois séances complètes pour décrocher ta première traction et tes premiers dips.',
    },
    level: 'beginner',
    goals: ['strength'],
    daysPerWeek: 3,
    days: [
      {
        name: { en: 'Foundations', fr: 'Les bases' },
        items: [
          { exerciseId: 'scapular-pull-up', sets: 3, reps: 6, restSec: 60 },
          { exerciseId: 'incline-row', sets: 3, reps: 8, restSec: 90 },
          { exerciseId: 'incline-push-up', sets: 3, reps: 8, restSec: 90 },
          { exerciseId: 'squat', sets: 3, reps: 12, restSec: 60 },
          { exerciseId: 'plank', sets: 3, holdSec: 20, restSec: 60 },
        ],
      },
      {
        name: { en: 'Slow negatives', fr: 'Négatives lentes' },
        items: [
          { exerciseId: 'negative-pull-up', sets: 3, reps: 3, restSec: 120 },
          { exerciseId: 'support-hold', sets: 3, holdSec: 15, restSec: 60 },
          { exerciseId: 'knee-push-up', sets: 3, reps: 8, restSec: 90 },
          { exerciseId: 'lunge', sets: 3, reps: 10, restSec: 60 },
          { exerciseId: 'dead-bug', sets: 3, reps: 10, restSec: 45 },
        ],
      },
      {
        name: { en: 'Grip and legs', fr: 'Prise et jambes' },
        items: [
          { exerciseId: 'jumping-pull-up', sets: 3, reps: 5, restSec: 90 },
          { exerciseId: 'bench-dip', sets: 3, reps: 8, restSec: 90 },
          { exerciseId: 'step-up', sets: 3, reps: 10, restSec: 60 },
          { exerciseId: 'glute-bridge', sets: 3, reps: 12, restSec: 60 },
          { exerciseId: 'dead-hang', sets: 3, holdSec: 20, restSec: 60 },
        ],
      },
    ],
  }),
  definePlan({
    id: 'first-skills',
    name: { en: 'First skills', fr: 'Premières figures' },
    description: {
      en: 'Get used to being on your hands and holding a tight body line.',
      fr: 'Apprends à tenir sur les mains et à garder le corps gainé.',
    },
    level: 'beginner',
    goals: ['skills'],
    daysPerWeek: 3,
    days: [
      {
        name: { en: 'On your hands', fr: 'Sur les mains' },
        items: [
          { exerciseId: 'pike-hold', sets: 3, holdSec: 20, restSec: 60 },
          { exerciseId: 'crow-pose', sets: 4, holdSec: 8, restSec: 60 },
          { exerciseId: 'knee-push-up', sets: 3, reps: 8, restSec: 90 },
          { exerciseId: 'hollow-hold', sets: 3, holdSec: 15, restSec: 60 },
        ],
      },
      {
        name: { en: 'On the bar', fr: 'À la barre' },
        items: [
          { exerciseId: 'bar-swing', sets: 3, reps: 8, restSec: 60 },
          { exerciseId: 'scapular-pull-up', sets: 3, reps: 6, restSec: 60 },
          { exerciseId: 'incline-row', sets: 3, reps: 10, restSec: 90 },
          { exerciseId: 'hanging-knee-raise', sets: 3, reps: 6, restSec: 60 },
          { exerciseId: 'squat', sets: 3, reps: 15, restSec: 60 },
        ],
      },
      {
        name: { en: 'Straight arms', fr: 'Bras tendus' },
        items: [
          { exerciseId: 'support-hold', sets: 3, holdSec: 15, restSec: 60 },
          { exerciseId: 'planche-lean', sets: 3, holdSec: 10, restSec: 90 },
          { exerciseId: 'tuck-l-sit', sets: 4, holdSec: 8, restSec: 90 },
          { exerciseId: 'reverse-plank', sets: 3, holdSec: 15, restSec: 60 },
          { exerciseId: 'lunge', sets: 3, reps: 10, restSec: 60 },
        ],
      },
    ],
  }),
  definePlan({
    id: 'get-moving',
    name: { en: 'Get moving', fr: 'Remise en route' },
    description: {
      en: 'Short rests and no equipment, to build your wind and the habit.',
      fr: 'Des repos courts et aucun équipement, pour gagner du souffle et prendre le rythme.',
    },
    level: 'beginner',
    goals: ['endurance', 'weight'],
    daysPerWeek: 3,
    days: [
      {
        name: { en: 'Full body', fr: 'Full body' },
        items: [
          { exerciseId: 'jumping-jack', sets: 3, reps: 25, restSec: 30 },
          { exerciseId: 'squat', sets: 3, reps: 12, restSec: 45, isLinkedToNext: true },
          { exerciseId: 'incline-push-up', sets: 3, reps: 8, restSec: 45 },
          { exerciseId: 'reverse-snow-angel', sets: 3, reps: 10, restSec: 30 },
          { exerciseId: 'plank', sets: 3, holdSec: 20, restSec: 45 },
        ],
      },
      {
        name: { en: 'Legs and lungs', fr: 'Jambes et souffle' },
        items: [
          { exerciseId: 'high-knees', sets: 3, holdSec: 20, restSec: 30 },
          { exerciseId: 'lunge', sets: 3, reps: 10, restSec: 45 },
          { exerciseId: 'skater-jump', sets: 3, reps: 12, restSec: 45 },
          { exerciseId: 'glute-bridge', sets: 3, reps: 12, restSec: 30, isLinkedToNext: true },
          { exerciseId: 'dead-bug', sets: 3, reps: 10, restSec: 45 },
        ],
      },
      {
        name: { en: 'Ground work', fr: 'Au sol' },
        items: [
          { exerciseId: 'bear-crawl', sets: 3, holdSec: 20, restSec: 45 },
          { exerciseId: 'knee-push-up', sets: 3, reps: 8, restSec: 45, isLinkedToNext: true },
          { exerciseId: 'prone-pull-down', sets: 3, reps: 10, restSec: 45 },
          { exerciseId: 'mountain-climber', sets: 3, reps: 20, restSec: 45 },
          { exerciseId: 'side-plank', sets: 4, holdSec: 15, restSec: 30 },
        ],
      },
    ],
  }),
];
