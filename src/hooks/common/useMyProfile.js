import { createContext, useContext } from 'react';
import { useLiveQuery } from './useLiveQuery.js';
import { useProfileId } from './useProfileId.js';
import { useServices } from './useServices.js';

export const MY_PROFILE_KEY = ['myProfile'];

export const MyProfileContext = createContext(null);

/** `data` is null for a rider who has not finished onboarding. */
export function useMyProfileQuery() {
  const { api } = useServices();
  const profileId = useProfileId();
  return useLiveQuery({
    queryKey: MY_PROFILE_KEY,
    subscribe: (onData, onError) => api.profile.subscribeToProfile(profileId, onData, onError),
    enabled: profileId !== null,
    meta: { isEssential: true },
  });
}

/** Returns my profile record. It is null only during sign-in and onboarding. */
export function useMyProfile() {
  return useContext(MyProfileContext);
}
