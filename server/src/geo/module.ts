import type { Module } from '../module';

export const geoModule: Module = {
  registerRoutes() {},
};
