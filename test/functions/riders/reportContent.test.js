import { randomUUID } from 'node:crypto';
import { readRecord } from '../../../functions/src/common/readRecords.js';
import { reportContent } from '../../../functions/src/riders/reportContent.js';
import { sendReportEmail } from '../../../functions/src/riders/sendReportEmail.js';
import {
  addRide,
  addRider,
  createCaller,
  createDependencies,
  db,
} from '../../support/server/index.js';

let dependencies;
let reporter;
let reportedRider;

beforeEach(async () => {
  dependencies = createDependencies();
  reporter = await addRider();
  reportedRider = await addRider({ displayName: 'Tomás Bravo' });
});

async function submitReport(fields = {}) {
  const { reportId } = await reportContent(dependencies, createCaller(reporter.id), {
    reportId: randomUUID(),
    subjectType: 'rider',
    subjectId: reportedRider.id,
    reason: 'harassment',
    details: 'Insults at the start point',
    ...fields,
  });
  return readRecord(db.doc(`reports/${reportId}`));
}

describe('reportContent', () => {
  test('stores a report of a rider with the reporter and the reason', async () => {
    expect(await submitReport()).toMatchObject({
      reporterId: reporter.id,
      reportedProfileId: reportedRider.id,
      subjectName: 'Tomás Bravo',
      reason: 'harassment',
      details: 'Insults at the start point',
    });
  });

  test('stores a report of a ride with its title, notes and organiser', async () => {
    const ride = await addRide(reportedRider, { title: 'Night race', notes: 'No lights' });

    expect(await submitReport({ subjectType: 'ride', subjectId: ride.id })).toMatchObject({
      reportedProfileId: reportedRider.id,
      subjectName: 'Night race',
      subjectNotes: 'No lights',
    });
  });

  test('a repeated call keeps the first report', async () => {
    const report = await submitReport();

    expect(await submitReport({ reportId: report.id, reason: 'spam' })).toEqual(report);
  });

  test.each([
    ['rider', 'profile-not-found'],
    ['ride', 'ride-not-found'],
  ])('refuses a missing %s', async (subjectType, reason) => {
    await expect(submitReport({ subjectType, subjectId: 'missing' })).rejects.toMatchObject({
      details: { reason },
    });
  });

  test('refuses a report of oneself', async () => {
    await expect(submitReport({ subjectId: reporter.id })).rejects.toMatchObject({
      details: { reason: 'own-content' },
    });
  });

  test('refuses the eleventh report in a day', async () => {
    for (let index = 0; index < 10; index += 1) await submitReport();

    await expect(submitReport()).rejects.toMatchObject({ details: { reason: 'rate-limited' } });
  });
});

describe('sendReportEmail', () => {
  test('e-mails the report to the operator', async () => {
    await sendReportEmail(dependencies, (await submitReport()).id);

    expect(dependencies.mailer.sentMessages).toMatchObject([
      {
        to: 'operator@example.com',
        subject: 'Motero denunciado: Tomás Bravo',
        text: expect.stringContaining('Insults at the start point'),
      },
    ]);
  });

  test('markup in the details stays text', async () => {
    await sendReportEmail(dependencies, (await submitReport({ details: '<b>hola</b>' })).id);

    expect(dependencies.mailer.sentMessages[0].html).toContain('&lt;b&gt;hola&lt;/b&gt;');
  });

  test('a repeated delivery of the trigger sends one e-mail', async () => {
    const report = await submitReport();
    await sendReportEmail(dependencies, report.id);
    await sendReportEmail(dependencies, report.id);

    expect(dependencies.mailer.sentMessages).toHaveLength(1);
  });

  test('an SMTP failure rejects, and the retry sends the e-mail', async () => {
    const report = await submitReport();
    dependencies.mailer.sendMail.mockRejectedValueOnce(new Error('SMTP unavailable'));

    await expect(sendReportEmail(dependencies, report.id)).rejects.toThrow('SMTP unavailable');
    await sendReportEmail(dependencies, report.id);

    expect(dependencies.mailer.sentMessages).toHaveLength(1);
  });
});
