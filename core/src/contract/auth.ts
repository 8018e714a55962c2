import { z } from 'zod';
import { user } from './account';
import { role } from './clubs';
import { endpoint } from './endpoint';
import { requiredText } from './fields';

export const email = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address'));

export const linkRequest = z.object({ email });
export const codeProof = z.object({ email, code: requiredText(20) });
export const signInProof = z.union(
  [z.object({ token: requiredText(200) }), codeProof],
  'Send token, or email and code',
);
export type SignInProof = z.infer<typeof signInProof>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const authApi = {
  options: endpoint('GET /auth/options', 'How this server signs people in', {
    response: z.object({ demo: z.boolean(), mailIsPrinted: z.boolean() }),
  }),
  link: endpoint('POST /auth/link', 'Mail a one-time sign-in link', {
    body: linkRequest,
    response: z.object({ sent: z.literal(true) }),
  }),
  verify: endpoint('POST /auth/verify', 'Trade a link or code for a token', { body: signInProof, response: signedIn }),
  demo: endpoint('POST /auth/demo', 'Sign in as a sample member (only in the demo)', {
    body: z.object({ role }),
    response: signedIn,
  }),
  signOut: endpoint('POST /me/sign-out', 'Revoke this token, or all of them', {
    body: z.object({ everywhere: z.boolean().default(false) }),
  }),
};
