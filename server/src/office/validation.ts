import type { z } from 'zod';
import { CommandError } from './command-error';

/** Replaces those of zod's default messages that speak of types, which staff do not see. */
export function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined || issue.input === '') return 'Required';
  if (issue.code === 'invalid_format' && issue.format === 'guid') return 'Must be a UUID';
  if (issue.code === 'invalid_type' && issue.expected === 'number') return 'Must be a number';
  const unit = issue.origin === 'string' ? 'characters' : 'values';
  if (issue.code === 'too_big') {
    const { origin, maximum } = issue;
    return origin === 'number'
      ? `Must be at most ${maximum}`
      : `Must have at most ${maximum} ${unit}`;
  }
  if (issue.code === 'too_small') {
    const { origin, minimum } = issue;
    return origin === 'number'
      ? `Must be at least ${minimum}`
      : `Must have at least ${minimum} ${unit}`;
  }
}

/** Throws one CommandError that names every invalid value of `input`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: Record<string, unknown>,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new CommandError(lines.join('\n'));
}
