import { isNearGarage } from '@rafaga/domain';
import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useGaragePoint } from '../../hooks/common/useGaragePoint.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { useRouteEditor } from '../../hooks/organiser/useRouteEditor.js';
import { Field } from '../common/Field.js';
import { Icon } from '../common/Icon.js';
import { Notice } from '../common/Notice.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { RouteCard } from './RouteCard.js';

function StartPrompt({ isInvalid, onPress }) {
  const { t } = useTranslation('organiser');
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={t('route.chooseStart')}
      pressedScale={0.99}
      onPress={onPress}
      style={[styles.prompt, isInvalid && styles.invalid]}
    >
      <View style={styles.halo}>
        <View style={styles.flag}>
          <Icon icon={Flag} color="ink" strokeWidth={2.4} />
        </View>
      </View>
      <Text variant="cardTitle" color="onPrimaryContainer" align="center">
        {t('route.chooseStart')}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('route.chooseStartHint')}
      </Text>
    </Touchable>
  );
}

export function RouteField() {
  const { t } = useTranslation('organiser');
  const editor = useRouteEditor();
  const { data: garagePoint } = useGaragePoint();
  const [start] = editor.points;

  return (
    <Field label={t('route.label')} error={editor.error}>
      {start && garagePoint && isNearGarage(start, garagePoint) && (
        <Notice icon={ShieldAlert} tone="warning" message={t('route.nearGarage')} />
      )}
      {start ? (
        <RouteCard editor={editor} />
      ) : (
        <StartPrompt isInvalid={Boolean(editor.error)} onPress={editor.addPoint} />
      )}
    </Field>
  );
}

const createStyles = (colors) => ({
  prompt: {
    alignItems: 'center',
    gap: 2,
    padding: 20,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  invalid: { borderColor: colors.error },
  halo: {
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentHalo,
  },
  flag: { padding: 10, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
});
