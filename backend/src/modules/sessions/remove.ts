import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { takeAthlete } from './athlete';
import { releaseFiles } from './recording';
import { legsOf, readSession, type SessionRecord } from './rows';
import { announceChange, leadOf } from './shares';

/** The day's post, with its comments, passes to a leg that stays. A last leg is an ordinary session again. */
async function closeRanks(tx: Db, goneId: string, staying: SessionRecord[]): Promise<void> {
  const heir = leadOf(staying);
  if (!heir) return;
  await tx
    .updateTable('posts')
    .set({ sessionId: heir.id })
    .where('sessionId', '=', goneId)
    .where('clubId', 'not in', tx.selectFrom('posts').select('clubId').where('sessionId', '=', heir.id))
    .execute();
  if (staying.length === 1)
    await tx.updateTable('sessions').set({ multisportId: null }).where('id', '=', heir.id).execute();
}

/** The original file goes with the last session that came from it. */
export async function removeSession(
  { db, files }: Services,
  userId: string,
  id: string,
  allLegs: boolean,
): Promise<void> {
  const fileKeys = await db.transaction().execute(async (tx) => {
    const athlete = await takeAthlete(tx, userId);
    const session = await readSession(tx, id);
    const legs = await legsOf(tx, session);
    const gone = allLegs ? legs : [session];
    if (!allLegs)
      await closeRanks(
        tx,
        session.id,
        legs.filter((leg) => leg.id !== session.id),
      );
    await tx
      .deleteFrom('sessions')
      .where(
        'id',
        'in',
        gone.map((leg) => leg.id),
      )
      .execute();
    await announceChange(tx, athlete.clubIds);
    return releaseFiles(
      tx,
      gone.map((leg) => leg.fileKey),
    );
  });
  for (const key of fileKeys) await files.remove(key);
}
