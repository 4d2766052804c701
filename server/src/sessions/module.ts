import type { Module } from '../module';

export const sessionsModule: Module = {
  registerRoutes() {},
};
