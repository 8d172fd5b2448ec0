import { findNearestLocality } from '@rafaga/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useGaragePoint } from '../../hooks/common/useGaragePoint.js';
import { MY_PROFILE_KEY } from '../../hooks/common/useMyProfile.js';
import { useOnlineMutation } from '../../hooks/common/useOnlineMutation.js';
import { useServices } from '../../hooks/common/useServices.js';
import { ListRow } from '../common/ListRow.js';
import { RowGroup } from '../common/RowGroup.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { SwitchRow } from '../common/SwitchRow.js';

function useGaragePointSummary() {
  const { t } = useTranslation('me');
  const { data: point } = useGaragePoint();
  const locality = useMemo(() => point && findNearestLocality(point), [point]);
  if (point === undefined) return null;
  return point
    ? t('profile.garagePointNear', { locality: locality.name })
    : t('profile.garagePointUnset');
}

export function ProfileSection({ profile }) {
  const { t } = useTranslation('me');
  const { api } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const garagePointSummary = useGaragePointSummary();
  const saving = useOnlineMutation({
    mutationFn: (discoverable) => api.profile.saveProfile(profile.id, { discoverable }),
    // The listener can lag behind the response, which would move the switch back for a moment.
    onSuccess: (_, discoverable) =>
      queryClient.setQueryData(MY_PROFILE_KEY, (current) => ({ ...current, discoverable })),
  });
  const isDiscoverable = saving.isPending ? saving.variables : profile.discoverable;
  const openEditor = () => navigation.navigate('EditProfile');

  return (
    <View>
      <SectionHeader title={t('profile.title')} />
      <RowGroup>
        <ListRow
          icon={UserRoundPen}
          title={t('profile.edit')}
          subtitle={t('profile.editHint')}
          onPress={openEditor}
        />
        <ListRow
          icon={Warehouse}
          title={t('profile.garagePoint')}
          subtitle={garagePointSummary}
          onPress={openEditor}
        />
        <SwitchRow
          label={t('profile:discoverable.label')}
          description={t(isDiscoverable ? 'profile:discoverable.on' : 'profile:discoverable.off')}
          value={isDiscoverable}
          disabled={saving.isPending}
          onChange={(discoverable) => saving.mutate(discoverable)}
          style={styles.switchRow}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ switchRow: { paddingVertical: SPACING.md } });
