import { z } from 'zod';

// PostgreSQL rejects NUL, and an unpaired surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export const MAX_ID_LENGTH = 200;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .overwrite((text) => text.replace(/\r\n?/g, '\n'))
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'Must not contain a NUL character or an unpaired surrogate',
    );
}

/** A pasted no-break space becomes a space, or one department could be listed as two. */
export function createSingleLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength)
    .overwrite((text) => text.replaceAll('\u00A0', ' '))
    .refine((text) => !text.includes('\n'), 'Must not contain a line break');
}

/** Staff systems send an absent value as null, as an empty string or not at all. */
export function allowBlank<Schema extends z.ZodType, const Blank>(
  schema: Schema,
  blankValue: Blank,
): z.ZodType<z.output<Schema> | Blank, z.input<Schema> | '' | null | undefined> {
  return z
    .preprocess((value: z.input<Schema> | '') => (value === '' ? null : value), schema.nullable())
    .nullish()
    .transform((value) => value ?? blankValue);
}

export const recordIdSchema = createSingleLineSchema(MAX_ID_LENGTH).min(1);
export const recordIdParamsSchema = z.object({ id: recordIdSchema });

export const uuidSchema = z.guid().toLowerCase();
export const uuidParamsSchema = z.object({ id: uuidSchema });

export const instantSchema = z.iso.datetime({ offset: true });
export const emailSchema = z
  .string()
  .trim()
  .max(254)
  .regex(
    /^[^\s\0@,;:<>()[\]\\"]+@[^\s\0@,;:<>()[\]\\"/?#.]+(\.[^\s\0@,;:<>()[\]\\"/?#.]+)+$/,
    'Must be one e-mail address',
  );
export const httpUrlSchema = createSingleLineSchema(2000).check(
  z.url({ protocol: /^https?$/, error: 'Must be an http or https URL' }),
);
