import { afterAll } from 'vitest';
import { buildApp } from '../src/app';
import { movableClock } from '../src/infra/clock';
import { MODULES } from '../src/modules';
import { openServices } from '../src/services';
import { readSettings } from '../src/settings';
import { people } from './people';
import { onRealPostgres, scratchDatabase, scratchFolder } from './scratch';

/**
 * The real server on a loopback port with an empty database, until the test file ends. Call it at the top of the
 * file. Mails are collected in `mails`, `clock.moveTo` sets the time, and jobs run when woken or through `runJob`.
 */
export async function startTestServer(environment = {}) {
  const folder = scratchFolder();
  const database = onRealPostgres ? await scratchDatabase() : null;
  const settings = readSettings({
    DATA_DIR: folder.path,
    LOG_LEVEL: 'error',
    TRUSTED_PROXIES: '127.0.0.1',
    ...environment,
  });
  const mails = [];
  const clock = movableClock();
  const services = await openServices(settings, {
    clock,
    location: database ? { url: database.url } : { dataDir: null },
    ...(!settings.smtpUrl && { mailer: { send: async (mail) => void mails.push(mail) } }),
  });
  const app = await buildApp(services);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  afterAll(async () => {
    app.server.closeAllConnections();
    await app.close();
    await services.close();
    await database?.remove();
    folder.remove();
  });

  const jobs = MODULES.flatMap((module) => module.jobs ?? []);
  const runJob = (name) => jobs.find((job) => job.name === name).run(services, new AbortController().signal);
  const mailTo = (email) => mails.findLast((mail) => mail.to === email).text;
  return { url, services, db: services.db, clock, mails, mailTo, runJob, ...people(url, mailTo) };
}
