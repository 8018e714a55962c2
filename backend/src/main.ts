#!/usr/bin/env node
import { writeBackup } from './backup/backup';
import { restoreBackup } from './backup/restore';
import { createMailer } from './infra/mail';
import { MODULES } from './modules';
import { exitWith, serve } from './serve';
import { openServices } from './services';
import { readSettings, SetupError, type Settings } from './settings';

const HELP = `Usage: club-training [command]

  (no command)         Serve the API and the web app
  backup FILE          Write database and media to FILE, also while a server is running
  restore FILE         Load a backup into an unused database of either kind
  test-mail ADDRESS    Send a mail through SMTP_URL
  --help               Show this

Settings are environment variables:

  PORT, HOST           Where to listen (3000, 127.0.0.1)
  PUBLIC_URL           The address that members use (http://localhost:$PORT)
  DATA_DIR             Media and the embedded database (./data)
  DATABASE_URL         A PostgreSQL server, in place of the embedded database
  SMTP_URL, MAIL_FROM  Outgoing mail. Without them, sign-in links are printed
  PRINT_MAIL           true allows printed links although PUBLIC_URL is not loopback
  CLUB_FOUNDERS        Addresses that may create clubs, with commas between (everyone)
  TRUSTED_PROXIES      Addresses or ranges whose X-Forwarded-For is believed (none)
  STORAGE_PER_USER_GB  Files that each person may store (5)
  MAPBOX_TOKEN         A public token, for maps under routes (none)
  LOG_LEVEL            debug, info, warn, error or silent (warn)`;

async function start(settings: Settings): Promise<void> {
  console.log(
    settings.databaseUrl ? 'Connecting to PostgreSQL…' : `Opening the embedded database in ${settings.dataDir}…`,
  );
  await serve(await openServices(settings), MODULES);
  console.log(`Ready. Open ${settings.publicUrl}/app/`);
  if (!settings.smtpUrl) console.log('No SMTP_URL is set, so sign-in links are printed here.');
}

/** Each takes one argument, and says what it did. */
const COMMANDS: Record<string, (settings: Settings, argument: string) => Promise<string>> = {
  async backup(settings, path) {
    const { rows, files } = await writeBackup(settings, path);
    return `Wrote ${rows} rows and ${files} files to ${path}`;
  },
  async restore(settings, path) {
    await restoreBackup(settings, path);
    return `Restored ${path}`;
  },
  async 'test-mail'(settings, to) {
    if (!settings.smtpUrl) throw new SetupError('SMTP_URL: not set, so mail is printed and not sent');
    const text = 'Your Club Training server can send mail.';
    await createMailer(settings)
      .send({ to, subject: 'Test mail', text, line: text })
      .catch((error: Error) => {
        throw new SetupError(`SMTP_URL: the mail was not sent (${error.message})`);
      });
    return `The mail server accepted a mail to ${to}`;
  },
};

async function main(words: string[]): Promise<void> {
  const [name, argument] = words;
  if (words.includes('--help') || words.includes('-h')) return console.log(HELP);
  if (name === undefined) return start(readSettings(process.env));
  if (!Object.hasOwn(COMMANDS, name) || argument === undefined || words.length > 2) throw new SetupError(HELP);
  console.log(await COMMANDS[name]!(readSettings(process.env), argument));
}

await main(process.argv.slice(2)).catch(exitWith);
