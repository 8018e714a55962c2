import { plansApi, type PlanCalendar, type PlannedSession } from '@club/core/contract/plans';
import { useQueryClient } from '@tanstack/react-query';
import { useMe } from '@/account';
import { useRead } from '@/api';
import type { Loadable } from '@/ui';

/** One plan. Until it has been read by itself, a calendar's copy stands in, so that it opens at once and offline. */
export function usePlan(id: string, athleteId?: string): Loadable<PlannedSession> {
  const { data, error, refetch } = useRead(plansApi.get, { params: { id }, query: { athleteId } });
  const [queries, me] = [useQueryClient(), useMe()];
  const fromCalendar = (): PlannedSession | undefined =>
    queries
      .getQueriesData<PlanCalendar>({ queryKey: [plansApi.calendar.path] })
      .flatMap(([, calendar]) => calendar?.plans ?? [])
      .find((plan) => plan.id === id && plan.userId === (athleteId ?? me.id));
  return { data: data ?? fromCalendar(), error, refetch };
}
