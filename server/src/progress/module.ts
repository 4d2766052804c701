import type { Module } from '../module';

export const progressModule: Module = {
  registerRoutes() {},
};
