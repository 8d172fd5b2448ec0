import fc from 'fast-check';
import * as deployedFunctions from '../../functions/index.js';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

const rideId = 'ride-1';
const point = { lat: 36.7213, lng: -4.4214 };
const ride = {
  rideId,
  title: 'Montes de Málaga',
  startsAt: Date.parse('2027-03-14T08:00:00Z'),
  start: { ...point, label: 'Málaga' },
  stops: [{ lat: 36.9, lng: -4.33, label: 'Colmenar' }],
  riderLimit: 10,
  tags: ['curves'],
  km: 74,
  minutes: 90,
  pace: 'relaxed',
  notes: 'Full tank',
  guideId: 'marta',
};

const VALID_INPUTS = [
  ['cancelRide', { rideId }],
  ['checkIn', { rideId, code: `ride:${rideId}:secret` }],
  ['checkIn', { rideId, position: { ...point, accuracy: 10 } }],
  ['createRide', ride],
  ['deleteUserAccount', {}],
  ['getCoParticipantProfile', { rideId, profileId: 'marta' }],
  ['joinRide', { rideId }],
  ['leaveRide', { rideId }],
  ['removeParticipant', { rideId, profileId: 'marta' }],
  [
    'reportContent',
    { reportId: 'report-1', subjectType: 'ride', subjectId: rideId, reason: 'spam', details: '' },
  ],
  ['requestCode', { email: 'lucia@example.com', language: 'es' }],
  ['resignGuideRole', { rideId }],
  ['setRideMotorcycle', { rideId, motorcycleId: 'mt-07' }],
  ['startRide', { rideId, position: { ...point, accuracy: 10 } }],
  ['updateRide', ride],
  ['verifyCode', { email: 'lucia@example.com', code: '004217' }],
];
const INPUTS_WITH_FIELDS = VALID_INPUTS.filter(([, input]) => Object.keys(input).length > 0);

const getType = (value) => (Array.isArray(value) ? 'array' : typeof value);

/** Returns `{ path, value }` for every field of `input`, nested ones included. */
function listFields(input, parentPath = []) {
  if (typeof input !== 'object') return [];
  return Object.entries(input).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listFields(value, path)];
  });
}

function replaceField(input, path, value) {
  const copy = JSON.parse(JSON.stringify(input));
  const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[path.at(-1)] = value;
  return copy;
}

function generateOtherType(validValue) {
  return fc
    .jsonValue({ maxDepth: 2 })
    .filter((value) => value !== null && getType(value) !== getType(validValue));
}

function getOversizedValue(validValue) {
  if (typeof validValue === 'string') return `${'7'.repeat(100_000)}${validValue}`;
  if (typeof validValue === 'number') return 1e300;
  return Array(10_000).fill(validValue[0]);
}

async function callForError(name, data) {
  const request = { data, auth: { uid: 'lucia' }, rawRequest: { headers: {} } };
  const { code, details } = await deployedFunctions[name].run(request).catch((error) => error);
  return { code, field: details?.field };
}

test('every deployed callable has a valid input to corrupt', () => {
  const callableNames = Object.keys(deployedFunctions).filter(
    (name) => deployedFunctions[name].__endpoint.callableTrigger,
  );

  expect(new Set(VALID_INPUTS.map(([name]) => name))).toEqual(new Set(callableNames));
});

test.each(VALID_INPUTS)('%s refuses input that is not an object (%#)', async (name) => {
  const property = fc.asyncProperty(fc.option(generateOtherType({})), async (data) => {
    expect(await callForError(name, data)).toEqual({ code: 'invalid-argument', field: '' });
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each(INPUTS_WITH_FIELDS)('%s refuses a field of the wrong type (%#)', async (name, input) => {
  const corruption = fc
    .constantFrom(...listFields(input))
    .chain(({ path, value }) => fc.tuple(fc.constant(path), generateOtherType(value)));
  const property = fc.asyncProperty(corruption, async ([path, value]) => {
    expect(await callForError(name, replaceField(input, path, value))).toEqual({
      code: 'invalid-argument',
      field: expect.stringContaining(path.join('.')),
    });
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each(INPUTS_WITH_FIELDS)('%s refuses an oversized field (%#)', async (name, input) => {
  // Any `accuracy` is valid input: a large one is refused later, as imprecise.
  const boundedFields = listFields(input).filter(
    ({ path, value }) => getType(value) !== 'object' && path.at(-1) !== 'accuracy',
  );

  for (const { path, value } of boundedFields) {
    const error = await callForError(name, replaceField(input, path, getOversizedValue(value)));
    expect(error).toEqual({ code: 'invalid-argument', field: path.join('.') });
  }
});
