import type { DemoWorld } from './demoWorld';

export async function seedContributions(_world: DemoWorld): Promise<void> {}
