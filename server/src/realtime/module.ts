import type { Module } from '../module';

export const realtimeModule: Module = {
  registerRoutes() {},
};
