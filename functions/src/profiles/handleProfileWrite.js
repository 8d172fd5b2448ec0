import { withProfileDefaults } from '@rafaga/domain';
import { syncProfile } from './syncProfile.js';
import { syncProfileCopies } from './syncProfileCopies.js';

const SEARCH_SOURCE_FIELDS = ['displayName', 'homeLocalityId', 'primaryMotorcycleId'];
const COPIED_FIELDS = ['displayName', 'level', 'discoverable'];

/**
 * Runs only the syncs whose sources differ between `before` and `after` (undefined when the
 * document does not exist), so an award of points or a sync's own write reads nothing.
 */
export async function handleProfileWrite(dependencies, profileId, { before, after }) {
  if (!after) return;
  if (!before) {
    await syncProfile(dependencies, profileId);
    return;
  }

  const hasChanged = (name) =>
    withProfileDefaults(before)[name] !== withProfileDefaults(after)[name];
  if (COPIED_FIELDS.some(hasChanged)) await syncProfileCopies(dependencies, profileId);
  if (SEARCH_SOURCE_FIELDS.some(hasChanged)) await syncProfile(dependencies, profileId);
}
