import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useFollowCounts } from '../../hooks/riders/useFollowLists.js';
import { ListRow } from '../common/ListRow.js';
import { RowGroup } from '../common/RowGroup.js';

const KIND_ICONS = { followers: Users, following: UserCheck };

export function FollowLinks() {
  const { t } = useTranslation('riders');
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const counts = useFollowCounts();
  return (
    <RowGroup>
      {Object.entries(KIND_ICONS).map(([kind, icon]) => (
        <ListRow
          key={kind}
          icon={icon}
          title={t(`follows.${kind}.title`)}
          value={counts && formatNumber(counts[kind])}
          onPress={() => navigation.navigate('Follows', { kind })}
        />
      ))}
    </RowGroup>
  );
}
