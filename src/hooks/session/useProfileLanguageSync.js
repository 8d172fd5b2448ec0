import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOffline } from '../common/useIsOffline.js';
import { useLanguage } from '../common/useLanguage.js';
import { useLatestRef } from '../common/useLatestRef.js';
import { useMyProfile } from '../common/useMyProfile.js';
import { useServices } from '../common/useServices.js';

/** Saves the app's language to the profile, from which the server takes the language of e-mails. */
export function useProfileLanguageSync() {
  const { api } = useServices();
  const { language } = useLanguage();
  const isOffline = useIsOffline();
  const profileRef = useLatestRef(useMyProfile());
  const { mutate: saveLanguage } = useMutation({
    mutationFn: (profileId) => api.profile.saveProfile(profileId, { language }),
  });

  // A change of the profile does not rerun this: two phones in different languages would alternate.
  useEffect(() => {
    const profile = profileRef.current;
    if (!isOffline && profile.language !== language) saveLanguage(profile.id);
  }, [language, isOffline, profileRef, saveLanguage]);
}
