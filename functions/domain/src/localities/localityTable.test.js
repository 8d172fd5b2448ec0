import { idSchema } from '../common/schemas.js';
import { getLatitudes, getLocalityAt, getLocalityById } from './localityTable.js';

const localities = getLatitudes().map((_, index) => getLocalityAt(index));

test('returns a municipality by its INE code', () => {
  expect(getLocalityById('41091')).toEqual({
    id: '41091',
    name: 'Sevilla',
    province: 'Sevilla',
    region: 'Andalucía',
    lat: expect.closeTo(37.39, 1),
    lng: expect.closeTo(-5.98, 1),
  });
});

test('returns null for an unknown id', () => {
  expect(getLocalityById('99999')).toBeNull();
});

test('lists every municipality of the atlas once', () => {
  const ineCodes = localities.map(({ id }) => id).filter((id) => /^\d{5}$/.test(id));
  expect(new Set(ineCodes).size).toBe(8131);
});

test('lists the 785 municipalities of Andalusia', () => {
  const municipalities = localities.filter(({ id }) => /^\d{5}$/.test(id));
  expect(municipalities.filter(({ region }) => region === 'Andalucía')).toHaveLength(785);
});

test('gives every locality an id that a profile can store', () => {
  expect(localities.filter(({ id }) => !idSchema.safeParse(id).success)).toEqual([]);
});

test('locates every locality within the bounds of Spain', () => {
  const isInSpain = ({ lat, lng }) => lat > 27.6 && lat < 43.8 && lng > -18.2 && lng < 4.4;
  expect(localities.filter((locality) => !isInSpain(locality))).toEqual([]);
});
