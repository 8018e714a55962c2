import { z } from 'zod';

export const id = z.guid('Not a valid id');
export const byId = z.object({ id });
export const byIdAndUser = z.object({ id, userId: id });

/** Spread into a create's body: sending the same id again gives the same record and no second one. */
export const clientMadeId = { id: id.optional() };

const inSupportedYears = (value: string): boolean => value >= '1900' && value < '2200';
const YEARS = 'Choose a date between 1900 and 2199';

export const day = z.iso.date('Choose a date').refine(inSupportedYears, YEARS);
export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time' })
  .refine(inSupportedYears, YEARS);

/** A time on a wall clock, `2027-03-28T09:00`, which means an instant only together with a zone. */
export const wallTime = z.iso
  .datetime({ local: true, precision: -1, error: 'Choose a date and time' })
  .refine((value) => inSupportedYears(value) && !value.endsWith('Z'), 'Choose a date and time');

/** Only the server can tell whether the name is a real IANA zone: see `checkedTimeZone` there. */
export const timeZone = z.string().regex(/^[\w+\-/]{1,64}$/, 'Choose a time zone');

/** What a person types. It may be empty. */
export const text = (max: number): z.ZodString =>
  z
    .string('Fill this in')
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine((value) => !value.includes('\0'), 'Contains a character that cannot be stored');

export const requiredText = (max: number): z.ZodString => text(max).min(1, 'Fill this in');

export function decimal(min: number, max: number): z.ZodNumber {
  const error = `Enter a number from ${min} to ${max}`;
  return z.number(error).min(min, error).max(max, error);
}

export const whole = (min: number, max: number): z.ZodNumber => decimal(min, max).int('Enter a whole number');

/** In a query string, where everything arrives as text. */
export const queryNumber = (schema: z.ZodNumber) => z.coerce.number<number>().pipe(schema);
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const MAX_PAGE_SIZE = 100;

/** Spread into a list's query. */
export const paging = {
  cursor: z.string().max(400).optional(),
  limit: queryNumber(whole(1, MAX_PAGE_SIZE)).default(50),
};

export const listOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export const errorBody = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
});
export type ErrorBody = z.infer<typeof errorBody>;
