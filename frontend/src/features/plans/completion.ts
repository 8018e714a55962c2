import { wallTimeAt } from '@club/core/calendar/days';
import { MAX_PAGE_SIZE } from '@club/core/contract/fields';
import type { PlannedSession } from '@club/core/contract/plans';
import { sessionApi } from '@club/core/contract/session-detail';
import { sessionsApi } from '@club/core/contract/sessions';
import { effortFor, freeStart } from '@club/core/planning/as-planned';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '@/account';
import { useApi, useWrite } from '@/api';
import { toast } from '@/ui';

const MINUTE_MS = 60_000;
const NOON_MIN = 720;

/** The two ways in which an athlete completes a plan: with a file, or without one. */
export function useCompletion(plan: PlannedSession): { upload(): unknown; tick(): Promise<void> } {
  const [navigation, api, me] = [useNavigation(), useApi(), useMe()];
  const [create, remove] = [useWrite(sessionsApi.create), useWrite(sessionApi.remove)];
  const { id: plannedSessionId, clubId, sport, title, date, durationMin, distanceM } = plan;
  const minuteOfDay = (epochMs: number): number =>
    Math.floor((epochMs - Date.parse(date)) / MINUTE_MS) + me.utcOffsetMin;

  async function startTime(): Promise<string> {
    const query = { from: date, to: date, limit: MAX_PAGE_SIZE };
    const taken = (await api.call(sessionsApi.list, { params: { id: me.id }, query })).items.map((session) => ({
      startMin: minuteOfDay(Date.parse(session.startAt)),
      durationMin: Math.ceil(session.elapsedSec / 60),
    }));
    const startMin = Math.min(NOON_MIN, minuteOfDay(Date.now()) - durationMin);
    return wallTimeAt(Date.parse(date), freeStart({ startMin, durationMin }, taken));
  }

  return {
    upload: () => navigation.navigate('Upload', { plannedSessionId }),
    async tick() {
      const figures = { durationSec: durationMin * 60, distanceM: distanceM ?? 0, effort: effortFor(plan) };
      const body = { ...figures, plannedSessionId, clubId, sport, title, startAt: await startTime() };
      const { id, duplicate } = await create({ body });
      if (duplicate) return toast('You already have a session at that time');
      toast('Done as planned', { label: 'Undo', onPress: () => remove({ params: { id }, query: {} }) });
    },
  };
}
