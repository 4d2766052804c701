import { z } from 'zod';
import type { StorageFormat, Store } from './store';

const STORAGE_KEY = 'hasChosenCheckInAudience';
const FORMAT: StorageFormat<boolean> = { version: 1, schema: z.boolean() };

export async function hasChosenAudience(store: Store): Promise<boolean> {
  return (await store.read(STORAGE_KEY, FORMAT)) ?? false;
}

export function markAudienceChosen(store: Store): Promise<void> {
  return store.write(STORAGE_KEY, FORMAT, true);
}
