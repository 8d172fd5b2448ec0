import { readRecord } from '../common/readRecords.js';
import { EMAILED_KINDS, renderNotificationEmail } from './renderNotificationEmail.js';

/** A change that was superseded by a cancellation must not tell the rider that the ride is on. */
function isSuperseded(kind, ride) {
  return ride.status === 'cancelled' && kind.endsWith('-changed');
}

/**
 * E-mails a notification once, with the ride's current values, so that a late retry is not stale.
 * It rejects when SMTP fails, which makes the platform run the trigger again.
 */
export async function sendNotificationEmail(
  { db, auth, mailer, config, getNow },
  { profileId, notificationId },
) {
  const notificationRef = db.doc(`profiles/${profileId}/notifications/${notificationId}`);
  const notification = await readRecord(notificationRef);
  if (!EMAILED_KINDS.includes(notification?.kind) || notification.emailedAt) return;

  const { kind, rideId } = notification;
  const [ride, profile, { users }] = await Promise.all([
    readRecord(db.doc(`rides/${rideId}`)),
    readRecord(db.doc(`profiles/${profileId}`)),
    auth.getUsers([{ uid: profileId }]),
  ]);
  if (!ride || !profile || users.length === 0 || isSuperseded(kind, ride)) return;

  const email = renderNotificationEmail({
    kind,
    ride,
    language: profile.language,
    webBaseUrl: config.webBaseUrl,
  });
  await mailer.sendMail({ to: users[0].email, ...email });
  await notificationRef.update({ emailedAt: new Date(getNow()) });
}
