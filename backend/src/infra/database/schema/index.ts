import { accountsSql, type AccountsTables } from './accounts';
import { clubsSql, type ClubsTables } from './clubs';
import { competitionsSql, type CompetitionsTables } from './competitions';
import { eventsSql, type EventsTables } from './events';
import { feedSql, type FeedTables } from './feed';
import { importsSql, type ImportsTables } from './imports';
import { inboxSql, type InboxTables } from './inbox';
import { nutritionSql, type NutritionTables } from './nutrition';
import { plansSql, type PlansTables } from './plans';
import { rankingsSql, type RankingsTables } from './rankings';
import { sessionsSql, type SessionsTables } from './sessions';

/** In the order applied. A released migration never changes: a later change is a new entry, beside its area's SQL. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accountsSql,
  '002-clubs': clubsSql,
  '003-sessions': sessionsSql,
  '004-imports': importsSql,
  '005-plans': plansSql,
  '006-feed': feedSql,
  '007-inbox': inboxSql,
  '008-events': eventsSql,
  '009-competitions': competitionsSql,
  '010-rankings': rankingsSql,
  '011-nutrition': nutritionSql,
};

export type Tables = AccountsTables &
  ClubsTables &
  SessionsTables &
  ImportsTables &
  PlansTables &
  FeedTables &
  InboxTables &
  EventsTables &
  CompetitionsTables &
  RankingsTables &
  NutritionTables;
