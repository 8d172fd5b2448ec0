import { idSchema } from '@rafaga/domain';
import { readRecord } from '../common/readRecords.js';
import { renderRideNotFoundPage, renderRidePage } from './renderRidePage.js';

/** Returns `{ status, page }` for a request path whose last segment is a ride id. */
export async function getRidePage({ db, config }, { path, language }) {
  const { data: rideId } = idSchema.safeParse(path.split('/').findLast(Boolean));
  const ride = rideId ? await readRecord(db.doc(`rides/${rideId}`)) : null;
  if (!ride) return { status: 404, page: renderRideNotFoundPage(language) };
  return { status: 200, page: renderRidePage(ride, { language, webBaseUrl: config.webBaseUrl }) };
}
