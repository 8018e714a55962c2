import type { Day } from '@club/core/calendar/days';
import type { Instant } from '../columns';

/**
 * A share carries a copy of what is ranked of its session, so that a period is one run of one covering index. Triggers
 * keep the copy, so no writer of sessions can forget it.
 */
export const rankingsSql = `
  alter table session_shares
    add ranked_user_id uuid not null,
    add ranked_on date not null,
    add ranked_sec int not null,
    add ranked_distance_m int not null,
    add ranked_climb_m int not null,
    add ranked_descent_m int not null,
    add ranked_load float8 not null,
    add ranked_by_hand boolean not null,
    add ranked_assisted boolean not null,
    add ranked_sport text not null;

  create index on session_shares (club_id, ranked_on, ranked_user_id)
    include (session_id, ranked_sec, ranked_distance_m, ranked_climb_m, ranked_descent_m, ranked_load,
      ranked_by_hand, ranked_assisted, ranked_sport)
    where ranked_sport != 'transition';

  create function copy_session_to_share() returns trigger language plpgsql as $$
  begin
    select user_id, date, duration_sec, distance_m, elev_gain_m, elev_loss_m, tss,
      source = 'manual', ebike or lift_served or sport = 'alpine', sport
    into new.ranked_user_id, new.ranked_on, new.ranked_sec, new.ranked_distance_m, new.ranked_climb_m,
      new.ranked_descent_m, new.ranked_load, new.ranked_by_hand, new.ranked_assisted, new.ranked_sport
    from sessions where id = new.session_id for share;
    if not found then raise foreign_key_violation; end if;
    return new;
  end $$;
  create trigger copy_session before insert or update on session_shares
    for each row execute function copy_session_to_share();

  create function refresh_shares() returns trigger language plpgsql as $$
  begin
    update session_shares set ranked_on = new.date where session_id = new.id;
    return null;
  end $$;
  create trigger refresh_shares
    after update of date, duration_sec, distance_m, elev_gain_m, elev_loss_m, tss, source, ebike, lift_served, sport
    on sessions for each row execute function refresh_shares();

  create table ranking_exclusions (
    club_id uuid not null references clubs on delete cascade,
    session_id uuid not null references sessions on delete cascade,
    reason text not null,
    excluded_by uuid references users on delete set null,
    created_at timestamptz(3) not null,
    primary key (club_id, session_id)
  );
  create index on ranking_exclusions (session_id);

  create table ranking_opt_outs (
    club_id uuid not null references clubs on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (club_id, user_id)
  );

  create table ranking_podiums (
    club_id uuid not null references clubs on delete cascade,
    monday date not null,
    primary key (club_id, monday)
  );
`;

export interface RankingsTables {
  /** Tied to the session and not to its share, so that sharing it anew does not undo it. */
  rankingExclusions: {
    clubId: string;
    sessionId: string;
    reason: string;
    excludedBy: string | null;
    createdAt: Instant;
  };
  rankingOptOuts: { clubId: string; userId: string };
  /** The weeks whose top three have been dealt with. */
  rankingPodiums: { clubId: string; monday: Day };
}
