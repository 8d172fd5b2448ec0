import { Screen } from '../../components/common/Screen.js';
import { MyGarage } from '../../components/garage/MyGarage.js';
import { RiderGarage } from '../../components/garage/RiderGarage.js';
import { useProfileId } from '../../hooks/common/useProfileId.js';

export function GarageScreen({ route }) {
  const myProfileId = useProfileId();
  const { profileId = myProfileId, rideId } = route.params ?? {};
  return (
    <Screen>
      {profileId === myProfileId ? (
        <MyGarage />
      ) : (
        <RiderGarage profileId={profileId} rideId={rideId} />
      )}
    </Screen>
  );
}
