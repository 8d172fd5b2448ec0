import { getAvailabilityKey, TIME_SLOTS, WEEKDAYS } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { MAX_FONT_SCALE } from '../../constants/typography.js';
import { Card } from '../common/Card.js';
import { Text } from '../common/Text.js';
import { AvailabilityCell } from './AvailabilityCell.js';

const LABEL_WIDTH = 76;

/** The week at a glance. `slots` is an array of availability keys; `children` go below the grid. */
export function AvailabilityGrid({ slots, children }) {
  const { t } = useTranslation('me');
  const { fontScale } = useWindowDimensions();
  const labelStyle = { width: LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) };
  const isAvailable = (weekday, slot) => slots.includes(getAvailabilityKey(weekday, slot));

  function getRowSummary(slot) {
    const names = WEEKDAYS.filter((weekday) => isAvailable(weekday, slot)).map((weekday) =>
      t(`weekdays.${weekday}`),
    );
    const weekdays = names.join(', ') || t('availability.noWeekdays');
    return t('availability.rowSummary', { slot: t(`slots.${slot}`), weekdays });
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={labelStyle} />
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {t(`weekdayInitials.${weekday}`)}
          </Text>
        ))}
      </View>
      {TIME_SLOTS.map((slot) => (
        <View key={slot} accessible role="img" aria-label={getRowSummary(slot)} style={styles.row}>
          <Text variant="caption" color="textSecondary" style={labelStyle}>
            {t(`slots.${slot}`)}
          </Text>
          {WEEKDAYS.map((weekday) => (
            <AvailabilityCell
              key={weekday}
              isAvailable={isAvailable(weekday, slot)}
              style={styles.cell}
            />
          ))}
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5, paddingHorizontal: 14, paddingTop: SPACING.md, paddingBottom: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  column: { flex: 1 },
  cell: { flex: 1, height: 28 },
});
