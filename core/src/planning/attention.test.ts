import { expect, test } from 'vitest';
import { attentionOf, tallyWeek } from './attention';

const load = { form: -10, rampRate: 3, rampFlagged: false, injuryRisk: 'optimal' };
const steady = { daysSinceSession: 1, load, absence: null, week: tallyWeek([]) };
const missed = { status: 'missed', compliance: 'missed' };

test.each([
  [{}, 'fine', []],
  [{ daysSinceSession: 6, absence: 'away', load: { ...load, form: -30, injuryRisk: 'low' } }, 'fine', []],
  [{ daysSinceSession: 7, load: null }, 'watch', ['No session for 7 days']],
  [{ daysSinceSession: 9, load: null, absence: 'away' }, 'noData', ['Away, no session for 9 days']],
  [{ daysSinceSession: null, load: null }, 'noData', ['No sessions yet']],
  [{ absence: 'injured' }, 'act', ['Marked as injured']],
  [{ load: { ...load, injuryRisk: 'elevated' } }, 'watch', ['Elevated injury risk']],
  [
    { load: { form: -31, rampRate: 8.44, rampFlagged: true, injuryRisk: 'high' } },
    'act',
    ['High injury risk', 'Fitness up 8.4 in a week', 'Very tired'],
  ],
  [
    { week: tallyWeek([missed, missed, { status: 'skipped', compliance: null }]) },
    'watch',
    ['Missed 2 sessions this week'],
  ],
])('%j is %s', (signs, level, reasons) => expect(attentionOf({ ...steady, ...signs })).toEqual({ level, reasons }));
