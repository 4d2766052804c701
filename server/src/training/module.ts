import type { Module } from '../module';

export const trainingModule: Module = {
  registerRoutes() {},
};
