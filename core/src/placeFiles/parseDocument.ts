import { z } from 'zod';
import { PlaceFileError } from './placeFile';

/** Validates parsed JSON. The error names the path of the first invalid value. */
export function parseDocument<Schema extends z.ZodType>(
  schema: Schema,
  document: unknown,
): z.output<Schema> {
  const result = schema.safeParse(document);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new PlaceFileError(`${z.core.toDotPath(issue?.path ?? [])}: ${issue?.message}.`);
}
