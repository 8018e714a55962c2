import type { z } from 'zod';
import { invalid } from './refusal';

/** The parsed value, or a 400 that names the first field at fault. */
export function validated<T extends z.ZodType>(schema: T, value: unknown): z.output<T> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalid(issue?.path.join('.') || 'request', issue?.message ?? 'Not valid');
}

export function checkedTimeZone(timeZone: string): string {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    throw invalid('timeZone', 'Not a known time zone');
  }
}
