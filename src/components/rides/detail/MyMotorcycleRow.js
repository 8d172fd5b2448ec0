import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { useStyles } from '../../../hooks/common/useStyles.js';
import { ListRow } from '../../common/ListRow.js';
import { RideMotorcycleSheet } from '../../garage/RideMotorcycleSheet.js';
import { MotorcycleIllustration } from '../../illustrations/MotorcycleIllustration.js';

const DEFAULT_PICTURE = { type: 'other', color: 'silver' };

/** Shows the motorcycle that I bring, and opens my garage to change it. */
export function MyMotorcycleRow({ participation: { rideId, motorcycle } }) {
  const { t } = useTranslation('rides');
  const styles = useStyles(createStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { type, color } = motorcycle ?? DEFAULT_PICTURE;

  return (
    <>
      <ListRow
        leading={
          <View style={styles.picture}>
            <MotorcycleIllustration type={type} color={color} width={64} />
          </View>
        }
        title={t(motorcycle ? 'myMotorcycle.change' : 'myMotorcycle.choose')}
        subtitle={motorcycle ? `${motorcycle.make} ${motorcycle.model}` : t('myMotorcycle.hint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      />
      <RideMotorcycleSheet
        rideId={rideId}
        motorcycleId={motorcycle?.id ?? null}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const createStyles = (colors) => ({
  row: {
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  picture: {
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.illustrationBackground,
  },
});
