import type { ReactElement } from 'react';
import { useHoldsRank } from '@/account';
import { DetailScreen, EmptyState, Loaded, type Loadable } from '@/ui';

/** Stands in for an admin's editor until its record is there, and says why when it will not be. */
export function Unavailable({ title, query }: { title: string; query: Loadable<unknown> }): ReactElement {
  const isAdmin = useHoldsRank('admin');
  return (
    <DetailScreen narrow title={title}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon={isAdmin ? 'search-outline' : 'lock-closed-outline'}
            title={isAdmin ? 'No longer in this club' : 'Only admins can change this'}
          />
        )}
      </Loaded>
    </DetailScreen>
  );
}
