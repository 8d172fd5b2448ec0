import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SHADOWS } from '../../constants/colors.js';
import { GUTTER, RADIUS, SIZES, SPACING } from '../../constants/layout.js';
import { useScreenRequest } from '../../hooks/common/useScreenRequest.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

/** Back and the locality search, floating over the map at `top`. */
export function PointPickerToolbar({ top, onLocalityChosen }) {
  const { t } = useTranslation('organiser');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const openScreen = useScreenRequest();

  async function searchLocality() {
    const locality = await openScreen('LocalitySearch');
    if (locality) onLocalityChosen(locality);
  }

  return (
    <View style={[styles.toolbar, { top }]}>
      <IconButton
        icon={ArrowLeft}
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
        style={styles.floating}
      />
      <Touchable
        label={t('picker.search')}
        pressedScale={0.99}
        onPress={searchLocality}
        style={[styles.search, styles.floating]}
      >
        <Icon icon={Search} />
        <Text numberOfLines={1} style={styles.searchText}>
          {t('picker.search')}
        </Text>
      </Touchable>
    </View>
  );
}

const createStyles = (colors) => ({
  toolbar: { position: 'absolute', left: GUTTER, right: GUTTER, flexDirection: 'row', gap: 10 },
  floating: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.floating },
  search: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  searchText: { flex: 1 },
});
