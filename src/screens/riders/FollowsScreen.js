import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { Text } from '../../components/common/Text.js';
import { RiderList } from '../../components/riders/RiderList.js';
import { RiderListFooter } from '../../components/riders/RiderListFooter.js';
import { useFollowList } from '../../hooks/riders/useFollowLists.js';

export function FollowsScreen({ navigation, route }) {
  const { kind } = route.params;
  const { t } = useTranslation('riders');
  const insets = useSafeAreaInsets();
  const pages = useFollowList(kind);
  const riders = pages.data ?? [];
  const hasRows = riders.length > 0;

  return (
    <Screen>
      <ScreenHeader title={t(`follows.${kind}.title`)} />
      <RiderList
        sections={[{ key: kind, riders }]}
        bottomInset={insets.bottom}
        onPressRider={({ id, displayName }) =>
          navigation.navigate('RiderProfile', { profileId: id, displayName })
        }
        onRefresh={pages.refetch}
        onEndReached={pages.loadMore}
        footer={
          <RiderListFooter pages={pages} hasRows={hasRows}>
            {!hasRows && (
              <EmptyState
                icon={Users}
                title={t(`follows.${kind}.emptyTitle`)}
                message={t(`follows.${kind}.emptyMessage`)}
              >
                <Button
                  label={t('follows.findRiders')}
                  onPress={() => navigation.popTo('MainTabs', { screen: 'Riders' })}
                />
              </EmptyState>
            )}
            <Text variant="secondary" color="textSecondary" align="center">
              {t('follows.hiddenNote')}
            </Text>
          </RiderListFooter>
        }
      />
    </Screen>
  );
}
