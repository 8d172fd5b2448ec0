import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useOpenRide } from '../../hooks/rides/useOpenRide.js';
import { Tag } from '../common/Tag.js';
import { RideRow } from '../rides/RideRow.js';

export function HistoryRow({ ride }) {
  const openRide = useOpenRide();
  const { formatKm } = useFormat();
  return (
    <RideRow
      ride={ride}
      onPress={() => openRide(ride)}
      trailing={<Tag label={formatKm(ride.km)} tone="success" style={styles.tag} />}
    />
  );
}

const styles = StyleSheet.create({ tag: { alignSelf: 'center' } });
