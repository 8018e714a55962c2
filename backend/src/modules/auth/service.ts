import type { SignedIn, SignInProof } from '@club/core/contract/auth';
import { sql } from 'kysely';
import { countAttempt } from '../../http/attempts';
import { TOKEN_IDLE_LIMIT_MS } from '../../http/caller';
import { Refusal, unauthorized } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import type { Job } from '../../infra/jobs';
import type { Mail } from '../../infra/mail';
import { newCode, newSecret, normalCode, sha256 } from '../../infra/secrets';
import type { Services } from '../../services';
import { readUser } from '../account';
import { issueToken } from './tokens';

const LINK_MINUTES = 10;
const MAX_WRONG_CODES = 5;

function signInMail(to: string, link: string, code: string): Mail {
  const text = [
    `Open this link to sign in to Club Training:\n${link}`,
    `Reading this on another device? Type this code into the app instead: ${code}`,
    `Either works once, for ${LINK_MINUTES} minutes. If you did not ask for this mail, ignore it.`,
  ].join('\n\n');
  return { to, subject: 'Your sign-in link', text, line: `sign in with code ${code} or ${link}` };
}

export async function sendLink(services: Services, email: string, ip: string): Promise<void> {
  const { db, clock, mailer, settings, log } = services;
  await countAttempt(services, `links from ${ip}`, 200, 'sign-in links from one network');
  await countAttempt(services, `links to ${email}`, 5, 'sign-in links to one address');
  const [token, code] = [newSecret(), newCode(6)];
  const expiresAt = new Date(clock.now().getTime() + LINK_MINUTES * 60_000);
  await db
    .insertInto('signInLinks')
    .values({ tokenHash: sha256(token), codeHash: sha256(code), email, expiresAt })
    .execute();
  // The token follows a #, which browsers do not send, so that no log or link scanner gets it from a request.
  await mailer
    .send(signInMail(email, `${settings.publicUrl}/app/verify#token=${token}`, code))
    .catch((error: unknown) => {
      log.error({ err: error }, 'a sign-in mail could not be sent: check SMTP_URL with the test-mail command');
      throw new Refusal(502, 'mail_failed', 'The server could not send the mail. Try again, or tell whoever runs it.');
    });
}

/** Spends the link that the proof belongs to, and gives its address. */
async function spendLink(db: Db, proof: SignInProof, now: Date): Promise<string | undefined> {
  const spend = db.deleteFrom('signInLinks').where('expiresAt', '>', now.toISOString()).returning('email');
  if ('token' in proof) return (await spend.where('tokenHash', '=', sha256(proof.token)).executeTakeFirst())?.email;
  // The try is counted before it is judged, so that parallel guesses cannot pass the limit.
  const tried = await db
    .updateTable('signInLinks')
    .set({ wrongCodes: sql`wrong_codes + 1` })
    .where('email', '=', proof.email)
    .where('wrongCodes', '<', MAX_WRONG_CODES)
    .returning(['tokenHash', 'codeHash'])
    .execute();
  const match = tried.find((link) => link.codeHash === sha256(normalCode(proof.code)));
  return match && (await spend.where('tokenHash', '=', match.tokenHash).executeTakeFirst())?.email;
}

/** Signs the address in, making its account on the first time. */
export async function signInAs({ db, clock }: Services, email: string): Promise<SignedIn> {
  const now = clock.now();
  const { id } = await db
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((clash) => clash.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { token: await issueToken(db, id, 'signIn', now), user: await readUser(db, id, now) };
}

export async function verify(services: Services, proof: SignInProof): Promise<SignedIn> {
  const email = await spendLink(services.db, proof, services.clock.now());
  if (email) return signInAs(services, email);
  throw unauthorized(
    'token' in proof
      ? 'This link has expired or was already used'
      : `This code is wrong, expired or already used. A mail allows ${MAX_WRONG_CODES} tries.`,
  );
}

export const forgetExpiredJob: Job = {
  name: 'forget-expired-sign-ins',
  everySec: 3600,
  async run({ db, clock }) {
    const now = clock.now();
    const idleSince = new Date(now.getTime() - TOKEN_IDLE_LIMIT_MS);
    await db.deleteFrom('signInLinks').where('expiresAt', '<', now.toISOString()).execute();
    await db.deleteFrom('attempts').where('resetsAt', '<', now.toISOString()).execute();
    await db.deleteFrom('tokens').where('lastUsedAt', '<', idleSince.toISOString()).execute();
  },
};
