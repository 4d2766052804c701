import type { Module } from '../module';

export const placesModule: Module = {
  registerRoutes() {},
};
