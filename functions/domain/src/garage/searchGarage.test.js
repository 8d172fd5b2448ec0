import { searchGarage } from './searchGarage.js';

const MOTORCYCLES = [
  { make: 'Yamaha', model: 'MT-07' },
  { make: 'Yamaha', model: 'Ténéré 700' },
];

test.each([
  ['', ['MT-07', 'Ténéré 700']],
  ['mt07', ['MT-07']],
  ['TENERE yamaha', ['Ténéré 700']],
  ['honda', []],
])('%j matches %j', (text, expectedModels) => {
  expect(searchGarage(MOTORCYCLES, text).map(({ model }) => model)).toEqual(expectedModels);
});
