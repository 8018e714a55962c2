import { buffer } from 'node:stream/consumers';
import { addDays, mondayOf, type Day } from '@club/core/calendar/days';
import { planImportFields, type PlanImport } from '@club/core/contract/plans';
import type { FastifyRequest } from 'fastify';
import type { Member } from '../../http/access';
import { csvDownload } from '../../http/csv';
import type { Download } from '../../http/download';
import { invalid } from '../../http/refusal';
import { openUpload } from '../../http/upload';
import type { Services } from '../../services';
import { addBatch } from './batches';
import { readPlanCsv } from './csv/read-plan';
import { requireAssignee } from './rows';

const CSV_LIMIT = { bytes: 2 * 1024 ** 2, message: 'A CSV file can be at most 2 MB' };

/** Says what the file would add. With `confirm` it is saved, whole or not at all. */
export async function importPlan(services: Services, planner: Member, request: FastifyRequest): Promise<PlanImport> {
  const upload = await openUpload(request, planImportFields);
  const { dateOrder, confirm } = upload.fields;
  const { sessions, ...findings } = readPlanCsv(await buffer(upload.chunks(CSV_LIMIT)), dateOrder);
  const assignee = await requireAssignee(services.db, planner.clubId, upload.fields);
  const [error] = findings.errors;
  if (confirm && error) throw invalid('file', `Row ${error.row}: ${error.message}`);
  if (confirm && findings.ambiguousDate) throw invalid('dateOrder', `Say which day ${findings.ambiguousDate.text} is`);
  const drafts = sessions.map((session) => ({ ...session, ...assignee, origin: null }));
  return { ...(await addBatch(services, planner, drafts, !confirm)), ...findings };
}

/** Its sample rows are in the coming week. */
export function planTemplate(today: Day): Download {
  const on = (weekday: number): Day => addDays(mondayOf(today), 7 + weekday);
  return csvDownload('plan-template.csv', [
    ['Date', 'Sport', 'Title', 'Duration (min)', 'Distance (km)', 'Target', 'Notes'],
    [on(0), 'swim', 'Endurance swim', null, 2.4, '90% pace', 'Breathe to both sides'],
    [on(1), 'bike', 'Tempo ride', 75, null, '85% FTP', null],
    [on(3), 'run', 'Easy run', 45, null, 'Z2', null],
  ]);
}
