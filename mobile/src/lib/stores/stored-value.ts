import { z } from 'zod';

export interface StoredFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
}

export function serialiseValue<Value>({ version }: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version, value });
}

/** Returns null for a value that is missing, corrupt or of another version. */
export function parseValue<Value>(format: StoredFormat<Value>, text: string | null): Value | null {
  const envelopeSchema = z.object({ version: z.literal(format.version), value: format.schema });
  try {
    return envelopeSchema.parse(JSON.parse(text ?? '')).value;
  } catch {
    return null;
  }
}
