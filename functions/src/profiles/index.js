import { FUNCTIONS_REGION } from '@rafaga/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { getDependencies } from '../common/dependencies.js';
import { handleProfileWrite } from './handleProfileWrite.js';
import { syncProfile } from './syncProfile.js';
import { syncRideMotorcycles } from './syncRideMotorcycles.js';

/** Calls `handler(dependencies, profileId, { before, after })`, which must be idempotent. */
function defineProfileTrigger(document, handler) {
  return onDocumentWritten({ document, region: FUNCTIONS_REGION, retry: true }, (event) =>
    handler(getDependencies(), event.params.profileId, {
      before: event.data.before.data(),
      after: event.data.after.data(),
    }),
  );
}

export const onProfileWritten = defineProfileTrigger('profiles/{profileId}', handleProfileWrite);

export const onMotorcycleWritten = defineProfileTrigger(
  'profiles/{profileId}/motorcycles/{motorcycleId}',
  async (dependencies, profileId) => {
    await syncProfile(dependencies, profileId);
    await syncRideMotorcycles(dependencies, profileId);
  },
);

export const onAvailabilityWritten = defineProfileTrigger(
  'profiles/{profileId}/availability/{availabilityKey}',
  syncProfile,
);

export const onGaragePointWritten = defineProfileTrigger(
  'profiles/{profileId}/private/garage',
  syncProfile,
);
