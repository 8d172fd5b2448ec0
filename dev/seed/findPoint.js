import { searchLocalities } from '@rafaga/domain';
import { LANDMARKS } from './routes.js';

export function findLocality(name) {
  const locality = searchLocalities(name).find((candidate) => candidate.name === name);
  if (!locality) throw new Error(`No bundled locality is named "${name}"`);
  return locality;
}

export function findRoutePoint(label) {
  const { lat, lng } = LANDMARKS[label] ?? findLocality(label);
  return { lat, lng, label };
}
