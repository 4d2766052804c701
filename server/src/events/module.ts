import type { Module } from '../module';

export const eventsModule: Module = {
  registerRoutes() {},
};
