import type { DemoWorld } from './demoWorld';

export async function seedRecords(_world: DemoWorld): Promise<void> {}
