import type { z } from 'zod';
import { refuse } from '../problems';
import { say } from './words';

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Refuses JSON that does not fit its format, naming the field and never its content. */
export function parseShape<T>(
  file: string,
  format: string,
  schema: z.ZodType<T>,
  json: unknown,
): T {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.') ?? '';
  return refuse(
    say((w) => w.badStructure(format, field)),
    { file },
  );
}
