import type { SessionCard } from '@club/core/contract/sessions';
import { runsOf, type Position } from '@club/core/training/route';
import type { Db } from '../../infra/database/database';
import { summaryFor } from './rows';
import { hiddenPartsOf, outlinesOf, type Outline } from './trimming';
import { matesSeeRoute, viewsWithLegs, type View } from './views';

/** Fifty points are enough for a card, and a page of the feed holds fifty cards. */
const THUMBNAIL_STEP = 4;

function thumbnailOf(view: View, outlines: Outline[]): Position[][] {
  const isHidden = hiddenPartsOf(view, outlines);
  const outline = outlines.find(({ id }) => id === view.session.id)?.outline ?? [];
  const few = outline.filter((_, index) => index % THUMBNAIL_STEP === 0);
  return runsOf(few.map((position) => (isHidden(...position) ? null : position)));
}

/**
 * Feed cards by session id, in two queries. A session that the viewer may not see has none. The route is the one that
 * club mates get, whoever looks, so that athletes see their card as the club does.
 */
export async function sessionCards(
  db: Db,
  viewerId: string,
  sessionIds: string[],
  now: Date,
): Promise<Map<string, SessionCard>> {
  const views = sessionIds.length ? await viewsWithLegs(db, viewerId, sessionIds) : [];
  const drawn = views.filter((view) => view.session.hasRoute && view.shared && matesSeeRoute(view, now));
  const outlines = drawn.length ? await outlinesOf(db, drawn) : [];
  const cardOf = (view: View): SessionCard => {
    const { multisportId } = view.session;
    const legs = multisportId ? views.filter((leg) => leg.session.multisportId === multisportId) : [];
    const route = (multisportId ? legs : [view])
      .filter((leg) => drawn.includes(leg))
      .flatMap((leg) => thumbnailOf(leg, outlines));
    return {
      ...summaryFor(view.relation, view.session),
      legs: legs.map((leg) => summaryFor(leg.relation, leg.session)),
      route,
    };
  };
  return new Map(
    views.filter(({ session }) => sessionIds.includes(session.id)).map((view) => [view.session.id, cardOf(view)]),
  );
}
