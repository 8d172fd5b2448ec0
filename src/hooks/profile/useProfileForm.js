import { zodResolver } from '@hookform/resolvers/zod';
import { profileFormSchema } from '@rafaga/domain';
import { useForm } from 'react-hook-form';

/** Returns the form of `ProfileFields`, empty without `profile`. It submits the fields to write. */
export function useProfileForm({ profile = null, garagePoint = null } = {}) {
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName: profile?.displayName ?? '',
      home: profile && { id: profile.homeLocalityId, name: profile.homeLocality },
      ridingStyle: profile?.ridingStyle ?? 'moderate',
      garagePoint,
      discoverable: profile?.discoverable ?? true,
    },
  });
}
