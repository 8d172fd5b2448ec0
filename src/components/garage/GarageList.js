import { searchGarage } from '@rafaga/domain';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { EmptyState } from '../common/EmptyState.js';
import { SearchField } from '../common/SearchField.js';
import { MotorcycleCard } from './MotorcycleCard.js';

/** A garage with more motorcycles than this gets a search field. */
export const MAX_COUNT_WITHOUT_SEARCH = 8;

/** Lists `motorcycles`, whose first is the primary one. `renderAction` adds a control to the others. */
export function GarageList({ motorcycles, onPress, renderAction, bottomInset = 0, ...listProps }) {
  const { t } = useTranslation('garage');
  const [searchText, setSearchText] = useState('');
  const hasSearch = motorcycles.length > MAX_COUNT_WITHOUT_SEARCH;

  function renderItem({ item }) {
    const isPrimary = item.id === motorcycles[0].id;
    return (
      <View style={styles.item}>
        <MotorcycleCard
          motorcycle={item}
          isPrimary={isPrimary}
          illustrationWidth={216}
          action={!isPrimary && renderAction?.(item)}
          onPress={onPress}
        />
      </View>
    );
  }

  return (
    <>
      {hasSearch && (
        <SearchField
          label={t('search.label')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      <FlashList
        data={hasSearch ? searchGarage(motorcycles, searchText) : motorcycles}
        keyExtractor={(motorcycle) => motorcycle.id}
        renderItem={renderItem}
        ListEmptyComponent={
          <EmptyState icon={Search} title={t('search.noMatch')} message={t('search.noMatchHint')} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        tabIndex={0}
        contentContainerStyle={{ paddingBottom: bottomInset + SPACING.md }}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  item: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
