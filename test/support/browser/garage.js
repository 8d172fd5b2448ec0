import { MOTORCYCLE_COLORS, MOTORCYCLE_TYPES } from '@rafaga/domain';
import { runWithoutTriggers } from '../../../scripts/common/localBackend.js';
import { addMotorcycle } from './backend.js';

export const AFRICA_TWIN = {
  type: 'trail',
  color: 'red',
  make: 'Honda',
  model: 'Africa Twin',
  cc: 1084,
};
export const BONNEVILLE = {
  type: 'classic',
  color: 'green',
  make: 'Triumph',
  model: 'T100',
  cc: 900,
};
export const VESPA = { type: 'scooter', color: 'yellow', make: 'Vespa', model: 'Elettrica', cc: 0 };

/** Returns the motorcycles `Derbi No. 1` to `Derbi No. <count>`. */
export function buildCollection(count) {
  return Array.from({ length: count }, (_, index) => ({
    type: MOTORCYCLE_TYPES[index % MOTORCYCLE_TYPES.length],
    color: MOTORCYCLE_COLORS[index % MOTORCYCLE_COLORS.length],
    make: 'Derbi',
    model: `No. ${index + 1}`,
  }));
}

/** Adds `motorcycles` from oldest to newest, so the first is the primary one. */
export function addGarage(owner, motorcycles) {
  return runWithoutTriggers(async () => {
    for (const [index, fields] of motorcycles.entries()) {
      await addMotorcycle(owner, { ...fields, createdAt: owner.createdAt + index });
    }
  });
}

export function openMe(page) {
  return page.getByRole('tab', { name: 'Me' }).click();
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** `name` is the make and model. */
export function getMotorcycleCard(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

export async function fillMotorcycleForm(page, { make, model, cc }) {
  await page.getByRole('textbox', { name: 'Make' }).fill(make);
  await page.getByRole('textbox', { name: 'Model' }).fill(model);
  await page.getByRole('textbox', { name: 'Displacement' }).fill(String(cc));
}
