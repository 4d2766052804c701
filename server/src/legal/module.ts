import type { Module } from '../module';

export const legalModule: Module = {
  registerRoutes() {},
};
