import { findNearestLocality, getLocalityById } from '@rafaga/domain';
import Trash from 'lucide-react-native/icons/trash';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useScreenRequest } from '../../hooks/common/useScreenRequest.js';
import { Card } from '../common/Card.js';
import { Field } from '../common/Field.js';
import { IconButton } from '../common/IconButton.js';
import { ListRow } from '../common/ListRow.js';

export function GaragePointField({ control }) {
  const { t } = useTranslation('profile');
  const openScreen = useScreenRequest();
  const { value: point, onChange } = useController({ control, name: 'garagePoint' }).field;
  const home = useWatch({ control, name: 'home' });

  async function pickPoint() {
    const center = home ? getLocalityById(home.id) : undefined;
    const newPoint = await openScreen('PointPicker', { purpose: 'garage', point, center });
    if (newPoint) onChange(newPoint);
  }

  const title = point
    ? t('garagePoint.chosen', { locality: findNearestLocality(point).name })
    : t('garagePoint.choose');
  return (
    <Field label={t('garagePoint.label')} hint={t('garagePoint.privacy')}>
      <Card style={styles.card}>
        <ListRow icon={Warehouse} title={title} onPress={pickPoint} style={styles.row} />
        {point && (
          <IconButton
            isPlain
            icon={Trash}
            color="error"
            label={t('garagePoint.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2, paddingHorizontal: 12 },
  row: { flex: 1 },
});
