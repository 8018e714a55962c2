#!/usr/bin/env node
import { MODULES } from './modules';
import { exitWith, serve } from './serve';
import { openServices } from './services';
import { readSettings } from './settings';

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  console.log(
    settings.databaseUrl ? 'Connecting to PostgreSQL…' : `Opening the embedded database in ${settings.dataDir}…`,
  );
  await serve(await openServices(settings), MODULES);
  console.log(`Ready. Open ${settings.publicUrl}/app/`);
  if (!settings.smtpUrl) console.log('No SMTP_URL is set, so sign-in links are printed here.');
}

await start().catch(exitWith);
