import { z } from 'zod';
import { countCharacters, replaceLoneSurrogates } from '../text';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A time in a response. The server always writes UTC with milliseconds. */
export const timeSchema = z.string().meta({ description: 'ISO 8601 time' });

const MAX_TIME_MS = Date.UTC(2200, 0);

/** A time in a request: any UTC offset, normalized to the form of `timeSchema`. */
export const timeInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(time => Date.parse(time) >= 0 && Date.parse(time) < MAX_TIME_MS, {
    error: 'Expected a year from 1970 to 2199',
    abort: true,
  })
  .overwrite(time => new Date(time).toISOString());

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const localizedTextSchema = z.object({ fr: z.string(), en: z.string() });

/** Trimmed user text whose length is counted in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite(replaceLoneSurrogates)
    .superRefine((text, context) => {
      const length = countCharacters(text);
      if (length < minLength) {
        context.addIssue({
          code: 'too_small',
          origin: 'string',
          minimum: minLength,
          inclusive: true,
        });
      } else if (length > maxLength) {
        context.addIssue({
          code: 'too_big',
          origin: 'string',
          maximum: maxLength,
          inclusive: true,
        });
      } else if (text.includes('\0')) {
        context.addIssue({ code: 'custom', message: 'Expected text without NUL characters' });
      }
    })
    .meta({ minLength, maxLength });
}

/** A number in a query string. */
export const queryNumberSchema = z.coerce.number<number | string>();

/** A boolean in a query string. */
export const queryBooleanSchema = z.union([z.stringbool(), z.boolean()]);

/** A comma list in a query string. Clients pass the array. */
export function createQueryListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.preprocess(
    (value: string | readonly z.input<Item>[]) =>
      typeof value === 'string' ? value.split(',').filter(Boolean) : value,
    z.array(itemSchema).max(50),
  );
}

export const coordinatesQuerySchema = z.object({
  lat: queryNumberSchema.pipe(latitudeSchema),
  lon: queryNumberSchema.pipe(longitudeSchema),
});
