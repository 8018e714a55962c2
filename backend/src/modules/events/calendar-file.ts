import type { EventScope } from '@club/core/contract/events';
import { createEvents } from 'ics';
import { Download } from '../../http/download';
import { found } from '../../http/refusal';
import type { Services } from '../../services';
import { isVisibleTo } from './access';
import { inScope } from './queries';

/** The library escapes line feeds, but not a carriage return by itself. */
const plain = (text: string): string => text.replace(/\r\n?/g, '\n');

/** Each week is an entry of its own in UTC, so that no calendar app has to know the club's clock changes. */
export async function calendarFile(
  { db, settings }: Services,
  userId: string,
  id: string,
  scope?: EventScope,
): Promise<Download> {
  const events = await db
    .selectFrom('events as e')
    .selectAll()
    .where(inScope(id, scope))
    .where(isVisibleTo(userId))
    .orderBy('e.startAt')
    .execute();
  const { error, value } = createEvents(
    events.map((event) => ({
      uid: `${event.id}@club-training`,
      sequence: event.revision,
      start: Date.parse(event.startAt),
      end: Date.parse(event.endAt),
      title: plain(event.title),
      location: plain(event.place),
      description: [plain(event.notes), `${settings.publicUrl}/app/events/${event.id}`].filter(Boolean).join('\n\n'),
      status: event.cancelled ? 'CANCELLED' : 'CONFIRMED',
    })),
    { productId: 'club-training' },
  );
  if (value === null) throw error;
  return new Download('text/calendar; charset=utf-8', value, `${found(events[0], 'event').title}.ics`);
}
