import type { Module } from '../module';

export const recordsModule: Module = {
  registerRoutes() {},
};
