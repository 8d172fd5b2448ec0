import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { useMotorcycleText } from '../../hooks/garage/useMotorcycleText.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { MotorcycleIllustration } from '../illustrations/MotorcycleIllustration.js';

/** `action` is a control drawn over the picture's corner, outside the card's own pressable. */
export function MotorcycleCard({
  motorcycle,
  isPrimary,
  illustrationWidth,
  nameLineCount,
  action,
  onPress,
  style,
}) {
  const { t } = useTranslation('garage');
  const styles = useStyles(createStyles);
  const { name, details } = useMotorcycleText(motorcycle);
  const label = [name, details, isPrimary && t('main')].filter(Boolean).join(', ');

  const content = (
    <>
      <View style={styles.picture}>
        <MotorcycleIllustration
          type={motorcycle.type}
          color={motorcycle.color}
          width={illustrationWidth}
        />
        {isPrimary && (
          <View style={styles.badge}>
            <Icon icon={Star} color="onPrimaryContainer" size={13} />
            <Text variant="caption" color="onPrimaryContainer">
              {t('main')}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={nameLineCount}>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {details}
        </Text>
      </View>
    </>
  );

  return (
    <Card style={[styles.card, style]}>
      {onPress ? (
        <Touchable label={label} pressedScale={0.99} onPress={() => onPress(motorcycle)}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

const createStyles = (colors) => ({
  card: { padding: 0 },
  picture: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.illustrationBackground,
  },
  badge: {
    position: 'absolute',
    top: 10,
    left: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.surface,
  },
  action: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  texts: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: SPACING.md },
});
