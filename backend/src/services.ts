import { join } from 'node:path';
import type { Logger } from 'pino';
import { createBus, type Bus } from './infra/bus';
import { systemClock, type Clock } from './infra/clock';
import { openDatabase, type DatabaseLocation, type Db } from './infra/database/database';
import { migrate } from './infra/database/migrate';
import { createFileStore, type FileStore } from './infra/file-store';
import { createJobRunner, type JobRunner } from './infra/jobs';
import { createLog } from './infra/log';
import { createMailer, type Mailer } from './infra/mail';
import type { Settings } from './settings';

/** Everything that routes and jobs reach the outside through. */
export interface Services {
  settings: Settings;
  db: Db;
  embeddedDatabase: boolean;
  clock: Clock;
  mailer: Mailer;
  files: FileStore;
  bus: Bus;
  jobs: JobRunner;
  log: Logger;
  close(): Promise<void>;
}

export const locationOf = ({ databaseUrl, dataDir }: Settings): DatabaseLocation =>
  databaseUrl ? { url: databaseUrl } : { dataDir };

export const mediaFolderOf = ({ dataDir }: Settings): string => join(dataDir, 'media');

type Replacements = Partial<Pick<Services, 'clock' | 'mailer' | 'log'> & { location: DatabaseLocation }>;

/** Opens and migrates the database, and sets up the rest. Tests and the demo replace some parts. */
export async function openServices(settings: Settings, replacements: Replacements = {}): Promise<Services> {
  const { clock = systemClock, mailer = createMailer(settings), log = createLog(settings.logLevel) } = replacements;
  const database = await openDatabase(replacements.location ?? locationOf(settings), log);
  await migrate(database.db);
  const services: Services = {
    settings,
    db: database.db,
    embeddedDatabase: database.embedded,
    clock,
    mailer,
    log,
    files: createFileStore(mediaFolderOf(settings)),
    bus: await createBus(database),
    jobs: createJobRunner(() => services),
    async close() {
      await services.jobs.stop();
      await database.close();
    },
  };
  return services;
}
