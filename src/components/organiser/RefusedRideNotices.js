import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { getErrorMessage } from '../../i18n/index.js';
import { requestConfirmation } from '../../store/dialogStore.js';
import { removeRefusedRide, useRefusedRideStore } from '../../store/refusedRideStore.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';

/** One card for each ride that the server refused, until it is published again or discarded. */
export function RefusedRideNotices({ style }) {
  const { t } = useTranslation('organiser');
  const navigation = useNavigation();
  const drafts = useRefusedRideStore((state) => state.drafts);

  async function discardDraft({ rideId, values }) {
    const isConfirmed = await requestConfirmation({
      title: t('refused.discardTitle'),
      message: t('refused.discardMessage', { title: values.title }),
      confirmLabel: t('refused.discard'),
      isDestructive: true,
    });
    if (isConfirmed) removeRefusedRide(rideId);
  }

  return drafts.map((draft) => (
    <Card key={draft.rideId} style={[styles.card, style]}>
      <ListRow
        icon={TriangleAlert}
        tone="warning"
        title={t('refused.title', { title: draft.values.title })}
        subtitle={getErrorMessage(draft.error, 'organiser')}
      />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="neutral"
          label={t('refused.discard')}
          onPress={() => discardDraft(draft)}
          style={styles.action}
        />
        <Button
          isCompact
          label={t('refused.reopen')}
          onPress={() => navigation.navigate('RideForm', { draft })}
          style={styles.action}
        />
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
