import CalendarX from 'lucide-react-native/icons/calendar-x';
import Route from 'lucide-react-native/icons/route';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { ListRow } from '../../components/common/ListRow.js';
import { RowGroup } from '../../components/common/RowGroup.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ScrollScreen } from '../../components/common/ScrollScreen.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { Text } from '../../components/common/Text.js';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount.js';
import { useServices } from '../../hooks/common/useServices.js';

const DELETED_DATA_ICONS = {
  profile: Warehouse,
  progress: Trophy,
  upcomingRides: CalendarX,
  people: Users,
};

function DataRow({ name, icon, tone }) {
  const { t } = useTranslation('account');
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`deletion.data.${name}.title`)}
      subtitle={t(`deletion.data.${name}.subtitle`)}
    />
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { operatorEmail } = useServices().config;
  const { confirmDeletion, isPending } = useDeleteAccount();

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('deletion.title')} />}
      actions={
        <Button
          variant="danger"
          icon={Trash2}
          label={t('deletion.action')}
          isLoading={isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <Text color="textSecondary">{t('deletion.introduction')}</Text>
      <View>
        <SectionHeader isOverline title={t('deletion.deletedHeading')} />
        <RowGroup>
          {Object.entries(DELETED_DATA_ICONS).map(([name, icon]) => (
            <DataRow key={name} name={name} icon={icon} tone="warning" />
          ))}
        </RowGroup>
      </View>
      <View>
        <SectionHeader isOverline title={t('deletion.keptHeading')} />
        <RowGroup>
          <DataRow name="pastRides" icon={Route} />
        </RowGroup>
      </View>
      <Text selectable variant="secondary" color="textSecondary">
        {t('deletion.dataCopy', { operatorEmail })}
      </Text>
    </ScrollScreen>
  );
}
