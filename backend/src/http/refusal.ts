/** An answer other than success, in words that the app can show as they are. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const invalid = (field: string, message: string): Refusal =>
  new Refusal(400, 'invalid', `${field}: ${message}`, field);
export const unauthorized = (message: string): Refusal => new Refusal(401, 'unauthorized', message);
export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);
export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `This ${what} does not exist, or no longer does`);
export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);
export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);
export const unreadable = (cause: string): Refusal =>
  new Refusal(422, 'unreadable', `Could not read this file: ${cause}`);
export const tooMany = (message: string): Refusal => new Refusal(429, 'too_many', message);

export function found<T>(value: T | null | undefined, what: string): T {
  if (value === null || value === undefined) throw notFound(what);
  return value;
}
