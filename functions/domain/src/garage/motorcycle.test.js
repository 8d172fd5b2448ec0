import { motorcycleFormSchema, toMotorcycleCopy } from './motorcycle.js';

const FORM_VALUES = {
  type: 'trail',
  color: 'red',
  make: 'Honda',
  model: 'Africa Twin',
  displacement: '1084',
  isElectric: false,
  isPrimary: false,
};

function parseForm(overrides) {
  return motorcycleFormSchema.safeParse({ ...FORM_VALUES, ...overrides });
}

function getErrors(overrides) {
  const { issues } = parseForm(overrides).error;
  return Object.fromEntries([...issues].reverse().map(({ path, message }) => [path[0], message]));
}

test.each([
  ['1.200', 1200],
  ['1200 cc', 1200],
  [' 650 ', 650],
  ['1,200 C.C.', 1200],
  ['125cm3', 125],
  ['124,6', 125],
  ['50', 50],
  ['2.500', 2500],
  ['0', 0],
])('parses the displacement %j as %d cc', (displacement, cc) => {
  expect(parseForm({ displacement }).data.cc).toBe(cc);
});

test.each([
  ['', 'required'],
  ['49', 'out-of-range'],
  ['2501', 'out-of-range'],
  ['1.2', 'out-of-range'],
  ['0,4', 'out-of-range'],
  ['1.2.00', 'ambiguous-number'],
  ['seiscientos', 'not-a-number'],
])('rejects the displacement %j as %s', (displacement, message) => {
  expect(getErrors({ displacement })).toEqual({ displacement: message });
});

test('an electric motorcycle has 0 cc whatever displacement was typed', () => {
  expect(parseForm({ isElectric: true, displacement: 'abc' }).data.cc).toBe(0);
});

test('normalizes the make and the model', () => {
  const { data } = parseForm({ make: ' bmw ', model: ' R  1250 GS ' });

  expect(data).toMatchObject({ make: 'BMW', model: 'R 1250 GS' });
});

test('reports every invalid field at once', () => {
  expect(getErrors({ make: ' ', model: 'x'.repeat(41), displacement: '' })).toEqual({
    make: 'required',
    model: 'too-long',
    displacement: 'required',
  });
});

test('a copy omits the owner and the creation time', () => {
  const copy = { id: 'm1', type: 'trail', make: 'Honda', model: 'NX500', cc: 471, color: 'red' };

  expect(toMotorcycleCopy({ ...copy, ownerId: 'lucia', createdAt: 1 })).toEqual(copy);
});
