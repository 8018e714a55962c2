import type { SessionDetail } from '@club/core/contract/session-detail';
import { UNDATED } from '@club/core/training/analyse-leg';
import { CURVE_DURATIONS_SEC, unpackCurve } from '@club/core/training/curve-grid';
import { thresholdsOn } from '@club/core/training/thresholds';
import type { Services } from '../../services';
import { thresholdHistory } from '../thresholds';
import { feedbackOn } from './feedback';
import { summaryFor } from './rows';
import { sharedClubIds } from './shares';
import { routeFor, viewsWithLegs, type View } from './views';

const NO_TRAINING_DATA = {
  notes: null,
  remarks: [],
  effort: null,
  hrTyped: false,
  maxPowerW: null,
  avgCadence: null,
  powerExcluded: false,
  thresholds: null,
  powerBests: null,
  distanceBests: null,
  feedback: [],
};
const NO_SETTINGS = { fileName: null, clubIds: null, routeHidden: null };

const IN_THE_FUTURE = 'This session is dated in the future. If the device’s clock was wrong, correct the date.';

/** For the athlete and their coaches. */
async function trainingDataOf(
  { db, clock }: Services,
  viewerId: string,
  { session }: View,
): Promise<Pick<SessionDetail, keyof typeof NO_TRAINING_DATA>> {
  const [recording, distanceBests, history, feedback] = await Promise.all([
    db
      .selectFrom('sessions')
      .leftJoin('sessionRecordings as recording', 'recording.sessionId', 'id')
      .leftJoin('sessionCurves as curve', 'curve.sessionId', 'id')
      .select(['remarks', 'maxPowerW', 'avgCadence', 'watts'])
      .where('id', '=', session.id)
      .executeTakeFirst(),
    db
      .selectFrom('sessionRecords')
      .select(['distanceM', 'bestSec', 'startSec'])
      .where('sessionId', '=', session.id)
      .where('excluded', '=', false)
      .orderBy('distanceM')
      .execute(),
    thresholdHistory(db, session.userId),
    feedbackOn(db, session, viewerId),
  ]);
  const curve = recording?.watts ? unpackCurve(recording.watts) : [];
  // A file without a date starts at its upload, until the athlete corrects that.
  const remarks = (recording?.remarks ?? []).filter(
    (remark) => remark !== UNDATED || session.startAt === session.createdAt,
  );
  const future = Date.parse(session.startAt) > clock.now().getTime();
  return {
    notes: session.notes,
    remarks: [...remarks, ...(future ? [IN_THE_FUTURE] : [])],
    effort: session.effort,
    hrTyped: session.hrTyped,
    maxPowerW: recording?.maxPowerW ?? null,
    avgCadence: recording?.avgCadence ?? null,
    powerExcluded: session.powerExcluded,
    thresholds: thresholdsOn(history, session.date),
    powerBests: curve.map((watts, index) => ({ durationSec: CURVE_DURATIONS_SEC[index]!, watts })),
    distanceBests,
    feedback,
  };
}

/** For the athlete alone. */
async function settingsOf({ db }: Services, { session }: View): Promise<Pick<SessionDetail, keyof typeof NO_SETTINGS>> {
  const [file, clubIds] = await Promise.all([
    session.fileKey
      ? db.selectFrom('media').select('fileName').where('id', '=', session.fileKey).executeTakeFirst()
      : null,
    sharedClubIds(db, session.id),
  ]);
  return { fileName: file?.fileName ?? null, clubIds, routeHidden: session.routeHidden };
}

export async function describeSession(services: Services, viewerId: string, view: View): Promise<SessionDetail> {
  const { session, relation } = view;
  const [legs, trainingData, settings] = await Promise.all([
    session.multisportId ? viewsWithLegs(services.db, viewerId, [session.id]) : [],
    relation === 'mate' ? NO_TRAINING_DATA : trainingDataOf(services, viewerId, view),
    relation === 'owner' ? settingsOf(services, view) : NO_SETTINGS,
  ]);
  const route = routeFor(view, services.clock.now());
  return {
    ...summaryFor(relation, session),
    ...trainingData,
    ...settings,
    viewer: relation,
    athleteName: view.athlete.name ?? 'New member',
    utcOffsetMin: session.utcOffsetMin,
    route,
    hasRoute: route !== 'none',
    private: !view.shared,
    legs: legs.map((leg) => summaryFor(leg.relation, leg.session)),
  };
}
