import {
  EMPTY_DIGEST,
  historyDigestSchema,
  historyEntrySchema,
  type HistoryDigest,
  type HistoryEntry,
} from '@traction/core/history/digest';
import { exerciseDigestSchema } from '@traction/core/history/exerciseDigest';
import { z } from 'zod';
import type { Store } from '../store';
import { readChunks, removeUnusedChunks, writeChunks } from './chunks';

const MANIFEST_KEY = 'history/manifest';

/** Names the chunks that make up the history. Writing it is the commit point of every change. */
const manifestSchema = z.object({
  syncCursor: z.string().nullable(),
  overview: historyDigestSchema.omit({ exercises: true }),
  exerciseChunkKeys: z.array(z.string()),
  monthChunkKeys: z.record(z.string(), z.array(z.string())),
});
export type Manifest = z.output<typeof manifestSchema>;

const MANIFEST_FORMAT = { version: 1, schema: manifestSchema };
const EXERCISES_FORMAT = { version: 1, schema: z.array(exerciseDigestSchema) };
const ENTRIES_FORMAT = { version: 1, schema: z.array(historyEntrySchema) };

const EMPTY_MANIFEST: Manifest = {
  syncCursor: null,
  overview: EMPTY_DIGEST,
  exerciseChunkKeys: [],
  monthChunkKeys: {},
};

/** Entries by month, oldest first. */
export type MonthEntries = Record<string, HistoryEntry[]>;

export interface HistoryUpdate {
  digest: HistoryDigest;
  /** The new contents of each month that changed. */
  changedMonths: MonthEntries;
}

export async function readManifest(store: Store): Promise<Manifest> {
  return (await store.read(MANIFEST_KEY, MANIFEST_FORMAT)) ?? EMPTY_MANIFEST;
}

/** Returns null when part of the digest is unreadable. */
export async function readDigest(store: Store, manifest: Manifest): Promise<HistoryDigest | null> {
  const { items, isComplete } = await readChunks(
    store,
    EXERCISES_FORMAT,
    manifest.exerciseChunkKeys,
  );
  const exercises = Object.fromEntries(items.map(exercise => [exercise.exerciseId, exercise]));
  return isComplete ? { ...manifest.overview, exercises } : null;
}

export async function readMonths(
  store: Store,
  manifest: Manifest,
  months: string[],
): Promise<{ monthEntries: MonthEntries; isComplete: boolean }> {
  const result = { monthEntries: {} as MonthEntries, isComplete: true };
  for (const month of months) {
    const keys = manifest.monthChunkKeys[month] ?? [];
    const { items, isComplete } = await readChunks(store, ENTRIES_FORMAT, keys);
    result.monthEntries[month] = items;
    result.isComplete &&= isComplete;
  }
  return result;
}

/** Writes the chunks of `update`, and returns the manifest that would commit them. */
export async function stageUpdate(
  store: Store,
  manifest: Manifest,
  { digest, changedMonths }: HistoryUpdate,
): Promise<Manifest> {
  const { exercises, ...overview } = digest;
  const monthChunkKeys = { ...manifest.monthChunkKeys };
  for (const [month, entries] of Object.entries(changedMonths)) {
    monthChunkKeys[month] = await writeChunks(store, ENTRIES_FORMAT, entries);
  }
  const exerciseChunkKeys = await writeChunks(store, EXERCISES_FORMAT, Object.values(exercises));
  return { ...manifest, overview, monthChunkKeys, exerciseChunkKeys };
}

export function writeManifest(store: Store, manifest: Manifest): Promise<void> {
  return store.write(MANIFEST_KEY, MANIFEST_FORMAT, manifest);
}

/** Removes replaced chunks, and those staged by a change that never committed. */
export function collectGarbage(store: Store, manifest: Manifest): Promise<void> {
  const monthKeys = Object.values(manifest.monthChunkKeys).flat();
  return removeUnusedChunks(store, [...manifest.exerciseChunkKeys, ...monthKeys]);
}
