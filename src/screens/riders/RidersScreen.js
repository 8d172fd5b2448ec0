import { DISPLAY_NAME_LENGTH } from '@rafaga/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/common/Screen.js';
import { SearchField } from '../../components/common/SearchField.js';
import { TabHeader } from '../../components/common/TabHeader.js';
import { RiderFilterChips } from '../../components/riders/RiderFilterChips.js';
import { RiderList } from '../../components/riders/RiderList.js';
import { RiderListFooter } from '../../components/riders/RiderListFooter.js';
import { RiderSearchEnd } from '../../components/riders/RiderSearchEnd.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useRiderFilters } from '../../hooks/riders/useRiderFilters.js';
import { useRiderSearch } from '../../hooks/riders/useRiderSearch.js';
import { useSearchOrigin } from '../../hooks/rides/useSearchOrigin.js';

const COLLAPSED_CO_RIDER_COUNT = 3;

function useSections({ known, others, isSearching }, origin) {
  const { t } = useTranslation('riders');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isSearching && !isExpanded && known.length > COLLAPSED_CO_RIDER_COUNT;
  const expandAction = { label: t('actions.seeAll'), onPress: () => setIsExpanded(true) };

  return [
    {
      key: 'known',
      title: t('sections.riddenWith'),
      riders: isCollapsed ? known.slice(0, COLLAPSED_CO_RIDER_COUNT) : known,
      action: isCollapsed ? expandAction : null,
    },
    {
      key: 'others',
      title: isSearching
        ? t('sections.nearest', { name: origin?.name })
        : t('sections.garageNearby'),
      riders: others,
    },
  ];
}

export function RidersScreen({ navigation }) {
  const { t } = useTranslation('riders');
  const origin = useSearchOrigin();
  const { filters, nameText, setNameText, updateFilters, clearFilters } = useRiderFilters();
  const search = useRiderSearch(filters, origin?.point);
  const sections = useSections(search, origin);
  const hasRows = sections.some(({ riders }) => riders.length > 0);

  const openProfile = useCallback(
    ({ id, displayName }) => navigation.navigate('RiderProfile', { profileId: id, displayName }),
    [navigation],
  );

  return (
    <Screen>
      <TabHeader title={t('tabs.Riders')} />
      <View style={styles.controls}>
        <SearchField
          label={t('search.label')}
          value={nameText}
          onChangeText={setNameText}
          maxLength={DISPLAY_NAME_LENGTH.maxLength}
        />
        <RiderFilterChips filters={filters} onChange={updateFilters} />
      </View>
      <RiderList
        // New filters start a new list, scrolled to the top.
        key={JSON.stringify(filters)}
        sections={sections}
        searchedType={filters.motorcycleType}
        onPressRider={openProfile}
        onRefresh={search.pages.refetch}
        onEndReached={search.pages.loadMore}
        footer={
          <RiderListFooter pages={search.pages} hasRows={hasRows}>
            <RiderSearchEnd
              search={search}
              hasRows={hasRows}
              onChangeRadius={(radiusKm) => updateFilters({ radiusKm })}
              onClearFilters={clearFilters}
            />
          </RiderListFooter>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
});
