import { createFakePermission } from './createFakePermission.js';

export function createFakeCamera(options) {
  const { configure, getPermission, requestPermission } = createFakePermission(options);
  return { configure, getPermission, requestPermission };
}
