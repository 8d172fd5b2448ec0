import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag.js';

const STATUS_TAGS = {
  pending: { icon: Clock, tone: 'warning' },
  started: { icon: Radio, tone: 'success' },
  finished: { icon: Flag, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'error' },
};

/** Returns the key of the status that marks `ride`, or null for a stored, scheduled ride. */
export function getStatusKey(ride) {
  if (ride.isPending) return 'pending';
  return ride.status === 'scheduled' ? null : ride.status;
}

export function RideStatusTag({ ride, style }) {
  const { t } = useTranslation('rides');
  const statusKey = getStatusKey(ride);
  return (
    statusKey && <Tag {...STATUS_TAGS[statusKey]} label={t(`status.${statusKey}`)} style={style} />
  );
}
