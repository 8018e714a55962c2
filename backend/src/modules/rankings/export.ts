import { asShown, type Metric } from '@club/core/club/rankings';
import { roundTo } from '@club/core/text/numbers';
import { SPORT_NAMES, TRAINING_SPORTS } from '@club/core/training/sports';
import { csvDownload } from '../../http/csv';
import type { Download } from '../../http/download';
import type { Db } from '../../infra/database/database';
import { sportsOf } from './queries';
import { readTable, type Scope } from './table';

const HEADINGS: Record<Metric, string> = {
  hours: 'Hours',
  distance: 'Distance (km)',
  load: 'Load (TSS)',
  climb: 'Climb (m)',
  descent: 'Descent (m)',
  days: 'Active days',
};

export async function exportTable(db: Db, scope: Scope): Promise<Download> {
  const { metric, period, range } = scope;
  const cell = (value: number): number => roundTo(asShown(metric, value) / (metric === 'distance' ? 1000 : 1), 2);
  const rows = (await readTable(db, scope)).table.map((row) => {
    const split = sportsOf(metric, row).map((part) => cell(part.value));
    return [row.place, row.name, cell(row.value), row.sessions, row.byHand ? 'yes' : 'no', ...split];
  });
  const sportNames = TRAINING_SPORTS.map((sport) => SPORT_NAMES[sport]);
  const headings = ['Place', 'Name', HEADINGS[metric], 'Sessions', 'Entered by hand', ...sportNames];
  return csvDownload(`rankings-${metric}-${period}-${range.from}.csv`, [headings, ...rows]);
}
