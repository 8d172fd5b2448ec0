import { addNotifications } from '../../../functions/src/notifications/addNotifications.js';
import { sendNotificationEmail } from '../../../functions/src/notifications/sendNotificationEmail.js';
import { addRide, addRider, auth, createDependencies, db } from '../../support/server/index.js';

async function addNotification({ kind = 'ride-cancelled', language = 'en', ...rideFields } = {}) {
  const dependencies = createDependencies();
  const rider = await addRider({ language });
  const { email } = await auth.createUser({ uid: rider.id, email: `${rider.id}@example.com` });
  const ride = await addRide(await addRider(), { title: 'Ronda', ...rideFields });
  const batch = db.batch();
  addNotifications(dependencies, batch, { kind, ride, recipientIds: [rider.id] });
  await batch.commit();

  const [{ id: notificationId }] = await db
    .collection(`profiles/${rider.id}/notifications`)
    .listDocuments();
  const runTrigger = () =>
    sendNotificationEmail(dependencies, { profileId: rider.id, notificationId });
  return { email, mailer: dependencies.mailer, runTrigger };
}

test.each([
  ['ride-cancelled', 'en', 'Ride cancelled: Ronda'],
  ['ride-cancelled', 'es', 'Ruta cancelada: Ronda'],
  ['ride-time-changed', 'en', 'New start time: Ronda'],
  ['ride-start-point-changed', 'en', 'New start point: Ronda'],
  ['participant-removed', 'en', "You're no longer on the ride: Ronda"],
])('e-mails %s in %s', async (kind, language, subject) => {
  const { email, mailer, runTrigger } = await addNotification({ kind, language });

  await runTrigger();

  expect(mailer.sentMessages).toMatchObject([{ to: email, subject }]);
});

test.each(['ride-started', 'ride-expired', 'guide-assigned'])(
  'does not e-mail %s',
  async (kind) => {
    const { mailer, runTrigger } = await addNotification({ kind });

    await runTrigger();

    expect(mailer.sentMessages).toEqual([]);
  },
);

test('does not e-mail a change of a ride that has since been cancelled', async () => {
  const { mailer, runTrigger } = await addNotification({
    kind: 'ride-time-changed',
    status: 'cancelled',
  });

  await runTrigger();

  expect(mailer.sentMessages).toEqual([]);
});

test('sends one e-mail when the trigger is delivered twice', async () => {
  const { mailer, runTrigger } = await addNotification();

  await runTrigger();
  await runTrigger();

  expect(mailer.sentMessages).toHaveLength(1);
});

test('rejects while SMTP is down and sends on the retry', async () => {
  const { mailer, runTrigger } = await addNotification();
  mailer.sendMail.mockRejectedValueOnce(new Error('Connection refused'));

  await expect(runTrigger()).rejects.toThrow('Connection refused');
  await runTrigger();

  expect(mailer.sentMessages).toHaveLength(1);
});

test('keeps a title with markup as text', async () => {
  const title = `<script>alert("x")</script> 'Ronda' 🏍️`;
  const { mailer, runTrigger } = await addNotification({ title });

  await runTrigger();

  const [{ subject, text, html }] = mailer.sentMessages;
  expect(subject).toBe(`Ride cancelled: ${title}`);
  expect(text).toContain(title);
  expect(html).toContain('&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt; &#39;Ronda&#39; 🏍️');
  expect(html).not.toContain('<script>');
});

test('gives the time of a Canary Islands ride in its own zone', async () => {
  const { mailer, runTrigger } = await addNotification({
    startsAt: Date.parse('2027-03-14T09:00Z'),
    timeZone: 'Atlantic/Canary',
  });

  await runTrigger();

  expect(mailer.sentMessages[0].text).toContain('09:00 (Canary time)');
});
