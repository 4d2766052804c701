import { trainingRoutes } from '@traction/core/api/training';
import type { Module } from '../module';
import { listExercises, saveExercise, saveExerciseLoad } from './exercises';
import { deletePlan, listPlans, savePlan, selectPlan } from './plans';
import { getTrainingData } from './trainingData';

export const trainingModule: Module = {
  registerRoutes(router, { db }) {
    router.add(trainingRoutes.listExercises, ({ caller }) => listExercises(db, caller.userId));
    router.add(trainingRoutes.saveExercise, input => saveExercise(db, input.caller.userId, input));
    router.add(trainingRoutes.saveLoad, input => saveExerciseLoad(db, input.caller.userId, input));
    router.add(trainingRoutes.listPlans, ({ caller }) => listPlans(db, caller.userId));
    router.add(trainingRoutes.savePlan, input => savePlan(db, input.caller.userId, input));
    router.add(trainingRoutes.deletePlan, ({ caller, params }) =>
      deletePlan(db, caller.userId, params.id),
    );
    router.add(trainingRoutes.selectPlan, input => selectPlan(db, input.caller.userId, input));
    router.add(trainingRoutes.getTrainingData, ({ caller }) => getTrainingData(db, caller.userId));
  },
};
