import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGaragePoint } from '../../hooks/common/useGaragePoint.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useOriginChoices } from '../../hooks/rides/useOriginChoices.js';
import { useSearchOrigin } from '../../hooks/rides/useSearchOrigin.js';
import { getErrorMessage } from '../../i18n/index.js';
import { Button } from '../common/Button.js';
import { Notice } from '../common/Notice.js';
import { Sheet } from '../common/Sheet.js';
import { ORIGIN_ICONS } from './originIcons.js';
import { OriginRow } from './OriginRow.js';

/** Chooses where distances are measured from. `children` are further controls, such as the radius. */
export function OriginSheet({ isOpen, onClose, children }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const { system } = useServices();
  const origin = useSearchOrigin();
  const hasGarage = Boolean(useGaragePoint().data);
  const choices = useOriginChoices();
  const { isLocationDenied, isLocating, positionError } = choices;

  const getRowProps = (kind, hint) => ({
    icon: ORIGIN_ICONS[kind],
    title: t(`origin.${kind}`),
    subtitle: hint ?? (origin?.kind === kind ? origin.name : undefined),
    isSelected: origin?.kind === kind,
  });

  function editGaragePoint() {
    onClose();
    navigation.navigate('EditProfile');
  }

  function searchLocality() {
    onClose();
    choices.chooseLocality();
  }

  const garageBlocker = {
    message: t('origin.noGarage'),
    action: { label: t('origin.setGarage'), onPress: editGaragePoint },
  };
  const locationBlocker = {
    message: t('origin.locationDenied'),
    action: { label: t('actions.openSettings'), onPress: () => system.openSettings() },
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('origin.title')}>
      <View role="radiogroup" aria-label={t('origin.title')}>
        <OriginRow
          {...getRowProps('garage')}
          blocker={hasGarage ? null : garageBlocker}
          onPress={choices.chooseGarage}
        />
        <OriginRow
          {...getRowProps('position', isLocating ? t('origin.locating') : undefined)}
          blocker={isLocationDenied ? locationBlocker : null}
          onPress={choices.choosePosition}
        />
        <OriginRow {...getRowProps('locality')} onPress={searchLocality} />
      </View>
      {positionError && positionError.reason !== 'location-denied' && (
        <Notice tone="error" message={getErrorMessage(positionError)} />
      )}
      {children}
      <Button label={t('actions.done')} onPress={onClose} />
    </Sheet>
  );
}
