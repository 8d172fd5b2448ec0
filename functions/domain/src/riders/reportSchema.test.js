import { reportInputSchema } from './reportSchema.js';

const report = {
  reportId: 'report-1',
  subjectType: 'rider',
  subjectId: 'paco',
  reason: 'spam',
  details: '',
};

test('accepts a listed reason without details', () => {
  expect(reportInputSchema.parse(report)).toEqual(report);
});

test.each([
  [{ reason: null }, 'reason', 'required'],
  [{ reason: 'other', details: '  ' }, 'details', 'required'],
  [{ details: 'x'.repeat(501) }, 'details', 'too-long'],
  [{ subjectId: 'paco/private' }, 'subjectId', 'invalid-id'],
])('rejects invalid report %#', (changes, field, message) => {
  const { error } = reportInputSchema.safeParse({ ...report, ...changes });

  expect(error.issues).toMatchObject([{ path: [field], message }]);
});
