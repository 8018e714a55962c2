import { announce } from '../../infra/bus';
import type { Db } from '../../infra/database/database';

/** Says that what these users may see has changed, and with it whose sessions the club's tables hold. */
export const announceAccess = (tx: Db, clubId: string, userIds: string[]): Promise<void> =>
  announce(tx, ...userIds.map((userId) => ({ type: 'access.changed' as const, userId })), {
    type: 'sessions.changed',
    clubId,
  });
