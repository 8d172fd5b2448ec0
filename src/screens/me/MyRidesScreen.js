import { MyRideList } from '../../components/me/MyRideList.js';
import { useJoinedRides } from '../../hooks/me/useJoinedRides.js';
import { useOrganisedRides } from '../../hooks/me/useOrganisedRides.js';

export function MyRidesScreen({ route }) {
  const { kind } = route.params;
  const queries = { joined: useJoinedRides(), organised: useOrganisedRides() };
  return <MyRideList kind={kind} query={queries[kind]} />;
}
