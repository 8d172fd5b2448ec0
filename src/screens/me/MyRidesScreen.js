import { MyRideList } from '../../components/me/MyRideList.js';
import { useJoinedRides } from '../../hooks/me/useJoinedRides.js';
import { useOrganisedRides } from '../../hooks/me/useOrganisedRides.js';

function JoinedRideList() {
  return <MyRideList kind="joined" query={useJoinedRides()} />;
}

function OrganisedRideList() {
  return <MyRideList kind="organised" query={useOrganisedRides()} />;
}

export function MyRidesScreen({ route }) {
  return route.params.kind === 'joined' ? <JoinedRideList /> : <OrganisedRideList />;
}
