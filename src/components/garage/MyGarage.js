import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useMakePrimary } from '../../hooks/garage/useMakePrimary.js';
import { getMotorcycleName } from '../../hooks/garage/useMotorcycleText.js';
import { useMyGarage } from '../../hooks/garage/useMyGarage.js';
import { ActionBar } from '../common/ActionBar.js';
import { Button } from '../common/Button.js';
import { IconButton } from '../common/IconButton.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { EmptyGarage } from './EmptyGarage.js';
import { GarageList } from './GarageList.js';
import { GarageListSkeleton } from './GarageListSkeleton.js';

export function MyGarage() {
  const { t } = useTranslation('garage');
  const navigation = useNavigation();
  const garage = useMyGarage();
  const makePrimary = useMakePrimary();
  const count = garage.data?.length;
  const openNewForm = () => navigation.navigate('MotorcycleForm');

  function renderMakePrimary(motorcycle) {
    return (
      <IconButton
        color="primary"
        label={t('makeMain', { name: getMotorcycleName(motorcycle) })}
        icon={Star}
        disabled={makePrimary.isPending}
        onPress={() => makePrimary.mutate(motorcycle)}
      />
    );
  }

  function renderGarage(motorcycles) {
    if (motorcycles.length === 0) return <EmptyGarage onAdd={openNewForm} />;
    return (
      <>
        <GarageList
          motorcycles={motorcycles}
          renderAction={renderMakePrimary}
          onPress={({ id }) => navigation.navigate('MotorcycleForm', { motorcycleId: id })}
        />
        <ActionBar>
          <Button label={t('add')} icon={Plus} onPress={openNewForm} />
        </ActionBar>
      </>
    );
  }

  return (
    <>
      <ScreenHeader title={count ? t('myGarageWithCount', { count }) : t('myGarage')} />
      <QueryBoundary query={garage} skeleton={<GarageListSkeleton />}>
        {renderGarage}
      </QueryBoundary>
    </>
  );
}
