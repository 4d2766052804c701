import type { Module } from '../module';

export const safetyModule: Module = {
  registerRoutes() {},
};
