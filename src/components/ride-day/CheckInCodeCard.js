import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { useCheckInCode } from '../../hooks/ride-day/useCheckInCode.js';
import { Card } from '../common/Card.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { Skeleton, SkeletonBlock } from '../common/Skeleton.js';
import { Text } from '../common/Text.js';

const MAX_CODE_SIZE = 240;

/** The QR code, dark on white in both themes. The screen stays on while it is shown. */
export function CheckInCodeCard({ ride }) {
  const { t } = useTranslation('rideDay');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const codeQuery = useCheckInCode(ride);
  const size = Math.min(MAX_CODE_SIZE, Math.round(useWindowDimensions().width * 0.62));
  // On Android, releasing the lock rejects when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const skeleton = (
    <Skeleton>
      <Card style={styles.skeleton}>
        <SkeletonBlock width={size} height={size} />
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="65%" height={12} />
      </Card>
    </Skeleton>
  );

  return (
    <QueryBoundary query={codeQuery} skeleton={skeleton}>
      {(code) => (
        <Card style={styles.card}>
          <View accessible role="img" aria-label={t('code.label')} style={styles.quietZone}>
            <QRCode value={code} size={size} color={colors.ink} backgroundColor={colors.white} />
          </View>
          <Text variant="cardTitle" color="ink" align="center">
            {t('code.title')}
          </Text>
          <Text variant="secondary" color="inkSecondary" align="center">
            {t('code.hint')}
          </Text>
        </Card>
      )}
    </QueryBoundary>
  );
}

const createStyles = (colors) => ({
  card: {
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: 20,
    borderRadius: RADIUS.feature,
    backgroundColor: colors.white,
  },
  quietZone: { padding: 20 },
  skeleton: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.feature,
  },
});
