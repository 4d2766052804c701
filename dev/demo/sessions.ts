import type { DemoWorld } from './demoWorld';

export async function seedSessions(_world: DemoWorld): Promise<void> {}
