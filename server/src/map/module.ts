import type { Module } from '../module';

export const mapModule: Module = {
  registerRoutes() {},
};
