import { dayAt, wallTimeAt, type Day } from '@club/core/calendar/days';
import { holdsRank, type Rank } from '@club/core/club/roles';
import type { MyClub, User } from '@club/core/contract/account';
import { clubsApi, type Group, type Membership } from '@club/core/contract/clubs';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useReadAll } from '@/api';
import { useAccount, type PickedAthlete } from './AccountProvider';

export const useMe = (): User => useAccount().me;

/** The active club. Every screen but the profile and the first steps has one. */
export function useClub(): MyClub {
  const { club } = useAccount();
  if (!club) throw new Error('This screen needs a club');
  return club;
}

export const useHoldsRank = (rank: Rank): boolean => holdsRank(useClub(), rank);

export const useMembers = (): UseQueryResult<Membership[]> =>
  useReadAll(clubsApi.members, { params: { id: useClub().id }, query: {} });
export const useGroups = (): UseQueryResult<Group[]> =>
  useReadAll(clubsApi.groups, { params: { id: useClub().id }, query: {} });

/** Whose training is on screen: one's own, or that of the athlete whom a coach picked. */
export function useAthlete(): PickedAthlete & { isMe: boolean } {
  const { me, picked } = useAccount();
  return { id: picked?.id ?? me.id, name: picked?.name ?? me.name ?? '', isMe: !picked };
}

/** A value derived from the present, checked every second and when the app wakes. It renders only on a change. */
export function useClock<T extends string | number | boolean | null>(derive: (nowMs: number) => T): T {
  const subscribe = useCallback((check: () => void) => {
    const [timer, waking] = [setInterval(check, 1000), AppState.addEventListener('change', check)];
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return useSyncExternalStore(subscribe, () => derive(Date.now()));
}

/** Today in the user's time zone. */
export function useToday(): Day {
  const { utcOffsetMin } = useMe();
  return useClock((nowMs) => dayAt(nowMs, utcOffsetMin));
}

/** Turns a recent instant into the user's wall time. For one months away, have the server give the wall time. */
export function useWallTime(): (instant: string | number) => string {
  const { utcOffsetMin } = useMe();
  return (instant) => wallTimeAt(new Date(instant).getTime(), utcOffsetMin);
}
