import type { DemoWorld } from './demoWorld';

export async function seedFollows(_world: DemoWorld): Promise<void> {}

export async function seedReactions(_world: DemoWorld): Promise<void> {}
