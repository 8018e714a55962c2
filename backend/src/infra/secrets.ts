import { createHash, randomBytes, randomInt } from 'node:crypto';

/** Without 0, 1, I, L and O, which people mistake for each other. */
const READABLE = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const newSecret = (): string => randomBytes(32).toString('base64url');

export const newCode = (length: number): string =>
  Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join('');

/** A code as someone typed it, in any letter case and with any spacing. */
export const normalCode = (typed: string): string => typed.replace(/[\s-]/g, '').toUpperCase();

export const sha256 = (content: string | Uint8Array): string => createHash('sha256').update(content).digest('hex');
