import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { MotorcycleIllustration } from '../illustrations/MotorcycleIllustration.js';
import { ColorPicker } from './ColorPicker.js';
import { TypePicker } from './TypePicker.js';

/** The live preview with its color and type pickers. */
export function AppearanceFields() {
  const styles = useStyles(createStyles);
  const { field: type } = useController({ name: 'type' });
  const { field: color } = useController({ name: 'color' });
  return (
    <>
      <View style={styles.preview}>
        <MotorcycleIllustration type={type.value} color={color.value} width={228} />
        <ColorPicker value={color.value} onChange={color.onChange} />
      </View>
      <TypePicker value={type.value} color={color.value} onChange={type.onChange} />
    </>
  );
}

const createStyles = (colors) => ({
  preview: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.feature,
    backgroundColor: colors.illustrationBackground,
  },
});
