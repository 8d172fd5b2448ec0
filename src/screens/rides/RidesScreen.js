import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/common/Screen.js';
import { TabHeader } from '../../components/common/TabHeader.js';
import { NotificationBell } from '../../components/notifications/NotificationBell.js';
import { OriginBar } from '../../components/rides/OriginBar.js';
import { OriginSheet } from '../../components/rides/OriginSheet.js';
import { RadiusControl } from '../../components/rides/RadiusControl.js';
import { RideList } from '../../components/rides/RideList.js';
import { RideMapView } from '../../components/rides/RideMapView.js';
import { SIZES } from '../../constants/layout.js';
import { useAndroidBack } from '../../hooks/common/useAndroidBack.js';
import { useMyRides } from '../../hooks/rides/useMyRides.js';
import { useMyRidesPrefetch } from '../../hooks/rides/useMyRidesPrefetch.js';
import { useNearbyRides } from '../../hooks/rides/useNearbyRides.js';
import { useRideCriteria } from '../../hooks/rides/useRideCriteria.js';
import { useSearchOrigin } from '../../hooks/rides/useSearchOrigin.js';

export function RidesScreen() {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isMapChosen, setIsMapChosen] = useState(false);
  const [isOriginSheetOpen, setIsOriginSheetOpen] = useState(false);
  const origin = useSearchOrigin();
  const criteria = useRideCriteria(origin);
  const isMapShown = isMapChosen && criteria !== null;
  const search = useNearbyRides(criteria, { isActive: isFocused, loadsAllPages: isMapShown });

  useMyRidesPrefetch(useMyRides());
  useAndroidBack(isMapShown && isFocused, () => setIsMapChosen(false));

  const originBar = (
    <OriginBar
      origin={origin}
      isMapShown={isMapShown}
      onEditOrigin={() => setIsOriginSheetOpen(true)}
      onToggleMap={() => setIsMapChosen(!isMapShown)}
    />
  );

  return (
    <Screen isFullBleed={isMapShown}>
      {isMapShown ? (
        <RideMapView search={search} criteria={criteria} originBar={originBar} />
      ) : (
        <>
          <TabHeader title={t('tabs.Rides')}>
            <NotificationBell />
            <Button
              isCompact
              icon={Plus}
              label={t('create')}
              onPress={() => navigation.navigate('RideForm', {})}
              style={styles.createButton}
            />
          </TabHeader>
          <RideList search={search} criteria={criteria} originBar={originBar} />
        </>
      )}
      <OriginSheet isOpen={isOriginSheetOpen} onClose={() => setIsOriginSheetOpen(false)}>
        <RadiusControl />
      </OriginSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ createButton: { minHeight: SIZES.touchTarget } });
