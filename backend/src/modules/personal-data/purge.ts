import { readdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Db } from '../../infra/database/database';
import type { Job } from '../../infra/jobs';
import type { Services } from '../../services';
import { eraseAuthorship } from '../feed';
import { fillAdminVacancy, membershipsOf, pointOfNoReturn } from './deletion';

async function removeFiles({ db, files }: Services, userId: string): Promise<void> {
  const media = await db.selectFrom('media').select('id').where('userId', '=', userId).execute();
  const keys = new Set(media.map(({ id }) => id));
  for (const folder of new Set(media.map(({ id }) => dirname(files.pathOf(id))))) {
    const names = await readdir(folder).catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return [];
      throw error;
    });
    for (const name of names) if (keys.has(name.split('.')[0]!)) await files.remove(name);
  }
}

/** Foreign keys take nearly everything along with the user's row. */
async function removeRows(tx: Db, { id, email }: { id: string; email: string }): Promise<void> {
  const clubs = await membershipsOf(tx, id);
  await eraseAuthorship(tx, id);
  await tx.deleteFrom('signInLinks').where('email', '=', email).execute();
  await tx.deleteFrom('users').where('id', '=', id).execute();
  for (const { clubId } of clubs) {
    const members = tx
      .selectFrom('memberships')
      .select('id')
      .where('clubId', '=', clubId)
      .where('status', '=', 'active');
    if (await members.executeTakeFirst()) await fillAdminVacancy(tx, clubId);
    else await tx.deleteFrom('clubs').where('id', '=', clubId).execute();
  }
}

/** Files go before the rows that name them, so a run that is cut short is finished by the next. */
export const purgeJob: Job = {
  name: 'purge-deleted-accounts',
  everySec: 3600,
  async run(services, stopping) {
    const { db, clock, log } = services;
    const due = await db
      .selectFrom('users')
      .select(['id', 'email'])
      .where('deletionRequestedAt', '<=', pointOfNoReturn(clock.now()))
      .execute();
    for (const user of due) {
      if (stopping.aborted) return;
      try {
        await removeFiles(services, user.id);
        await db.transaction().execute((tx) => removeRows(tx, user));
      } catch (error) {
        log.error({ err: error, userId: user.id }, 'an account could not be purged, and will be tried again');
      }
    }
  },
};
