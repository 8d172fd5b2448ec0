import { getAvailabilityKey, TIME_SLOTS, WEEKDAYS } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { Card } from '../common/Card.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { AvailabilityCell } from './AvailabilityCell.js';

/** Has a row for each weekday, because seven 44-point targets do not fit across a phone. */
export function AvailabilityPicker({ slots, onToggle }) {
  const { t } = useTranslation('me');

  function renderCell(weekday, slot) {
    const key = getAvailabilityKey(weekday, slot);
    const isAvailable = slots.includes(key);
    return (
      <Touchable
        key={key}
        role="checkbox"
        label={t('availability.cell', {
          weekday: t(`weekdays.${weekday}`),
          slot: t(`slots.${slot}`),
        })}
        aria-checked={isAvailable}
        onPress={() => onToggle(key)}
        style={styles.column}
      >
        <AvailabilityCell isAvailable={isAvailable} iconSize={20} style={styles.cell} />
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={styles.weekday} />
        {TIME_SLOTS.map((slot) => (
          <Text
            key={slot}
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.column}
          >
            {t(`slots.${slot}`)}
          </Text>
        ))}
      </View>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} style={styles.row}>
          <Text
            aria-hidden
            variant="control"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.weekday}
          >
            {t(`weekdays.${weekday}`)}
          </Text>
          {TIME_SLOTS.map((slot) => renderCell(weekday, slot))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  weekday: { flex: 1.35 },
  column: { flex: 1 },
  cell: { height: 52, borderRadius: RADIUS.tile },
});
