import { accountApi, type MyClub, type User } from '@club/core/contract/account';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useRead } from '@/api';
import { deviceStore } from '@/platform/store';
import { Loaded, Screen, Spinner } from '@/ui';

export interface PickedAthlete {
  id: string;
  name: string;
}

interface Account {
  me: User;
  /** The active club. Null until the user is a member of one. */
  club: MyClub | null;
  switchClub(clubId: string): void;
  picked: PickedAthlete | null;
  /** A coach's choice of athlete, which carries across Training and Analytics. Null is oneself. */
  pickAthlete(athlete: PickedAthlete | null): void;
}

interface Choices {
  clubId?: string;
  picked?: PickedAthlete | null;
}

const AccountContext = createContext<Account | null>(null);
export const useAccount = (): Account => use(AccountContext)!;

export function AccountProvider({ userId, children }: { userId: string; children: ReactNode }): ReactNode {
  const key = `${userId}/choices`;
  const query = useRead(accountApi.me, {});
  const [choices, setChoices] = useState<Choices | null>(null);
  useEffect(() => void deviceStore.get<Choices>(key).then((saved) => setChoices(saved ?? {})), [key]);

  const account = useMemo((): Account | null => {
    const me = query.data;
    if (!me || !choices) return null;
    const clubs = me.clubs.filter((each) => !each.awaitingApproval);
    const club = clubs.find((each) => each.id === choices.clubId) ?? clubs[0] ?? null;
    function choose(next: Choices): void {
      setChoices(next);
      void deviceStore.set(key, next);
    }
    return {
      me,
      club,
      switchClub: (clubId) => choose({ clubId }),
      picked: (club && club.id === choices.clubId && club.role !== 'athlete' && choices.picked) || null,
      pickAthlete: (athlete) => choose({ clubId: club?.id, picked: athlete?.id === me.id ? null : athlete }),
    };
  }, [query.data, choices, key]);

  if (!account)
    return (
      <Screen>
        <Loaded query={query}>{() => <Spinner />}</Loaded>
      </Screen>
    );
  return <AccountContext value={account}>{children}</AccountContext>;
}
