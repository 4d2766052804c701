import type { DemoWorld } from './demoWorld';

export async function seedEvents(_world: DemoWorld): Promise<void> {}
