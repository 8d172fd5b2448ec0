import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';
import { LevelSummary } from './LevelSummary.js';

/** Opens Levels. It has no label, so that a screen reader reads its figures. */
export function LevelCard({ profile }) {
  const navigation = useNavigation();
  return (
    <Touchable pressedScale={0.99} onPress={() => navigation.navigate('Levels')}>
      <LevelSummary profile={profile} trailing={<Icon icon={ChevronRight} color="white" />} />
    </Touchable>
  );
}
