import { DAY_MS } from '@rafaga/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { consumeRateLimit } from '../common/rateLimit.js';
import { requireProfile, requireRide } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';

const REPORT_LIMITS = [{ maxCount: 10, windowMs: DAY_MS }];

/** Copies the reported text, which its author can edit before the operator reads the report. */
async function readSubjectFields(db, { subjectType, subjectId }) {
  if (subjectType === 'rider') {
    const profile = await requireProfile(db, subjectId);
    return { reportedProfileId: profile.id, subjectName: profile.displayName, subjectNotes: '' };
  }
  const ride = requireRide(await db.doc(`rides/${subjectId}`).get());
  return { reportedProfileId: ride.organiserId, subjectName: ride.title, subjectNotes: ride.notes };
}

/** Stores a report once. A trigger e-mails it, so an SMTP failure cannot fail this call. */
export async function reportContent(dependencies, caller, { reportId, ...report }) {
  const { db, getNow } = dependencies;
  const reportRef = db.doc(`reports/${reportId}`);
  if ((await reportRef.get()).exists) return { reportId };

  const reporter = await requireProfile(db, caller.profileId);
  const subjectFields = await readSubjectFields(db, report);
  if (subjectFields.reportedProfileId === reporter.id) {
    throw createRefusal('own-content', `Profile ${reporter.id} owns subject ${report.subjectId}`);
  }
  await consumeRateLimit(dependencies, {
    key: `report_${reporter.id}`,
    limits: REPORT_LIMITS,
    profileId: reporter.id,
  });

  try {
    await reportRef.create({
      ...report,
      ...subjectFields,
      reporterId: reporter.id,
      createdAt: new Date(getNow()),
      emailedAt: null,
    });
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
  return { reportId };
}
