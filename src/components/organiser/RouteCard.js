import { RIDE_BOUNDS } from '@rafaga/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { Card } from '../common/Card.js';
import { Divider } from '../common/Divider.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';
import { RouteMap } from '../map/RouteMap.js';
import { RoutePointMenu } from './RoutePointMenu.js';
import { RoutePointRow } from './RoutePointRow.js';

const MAP_PADDING = { top: 8, right: 16, bottom: 8, left: 16 };

/** The map and the points of a route that has a start. `editor` is a `useRouteEditor` result. */
export function RouteCard({ editor }) {
  const { t } = useTranslation('organiser');
  // The selection outlives the menu, which still shows it while it closes.
  const [selection, setSelection] = useState({ index: 0, label: '' });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { points } = editor;
  const stopCount = points.length - 1;
  const { max } = RIDE_BOUNDS.stops;

  function openMenu(index) {
    setSelection({ index, label: points[index].label });
    setIsMenuOpen(true);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.mapFrame}>
        <RouteMap points={points} padding={MAP_PADDING} style={StyleSheet.absoluteFill} />
      </View>
      <View style={styles.body}>
        {points.map(({ label }, index) => (
          <RoutePointRow
            key={index}
            order={index}
            label={label}
            isLast={index === stopCount}
            onPress={() => openMenu(index)}
          />
        ))}
        <Divider style={styles.divider} />
        <View style={styles.footer}>
          <TextButton
            icon={Plus}
            label={t('route.addStop')}
            disabled={stopCount === max}
            onPress={editor.addPoint}
          />
          <Text variant="control" color="textSecondary">
            {t('route.stopCount', { count: stopCount, max })}
          </Text>
        </View>
      </View>
      <RoutePointMenu
        editor={editor}
        {...selection}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  mapFrame: {
    height: 148,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  body: { paddingHorizontal: 14, paddingTop: SPACING.xs, paddingBottom: 2 },
  divider: { marginTop: SPACING.xs },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
