import { getLocalityById, searchLocalities } from '@rafaga/domain';
import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ScrollScreen } from '../../components/common/ScrollScreen.js';
import { SearchField } from '../../components/common/SearchField.js';
import { LocalityGroup } from '../../components/onboarding/LocalityGroup.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useScreenResponse } from '../../hooks/common/useScreenRequest.js';
import { addRecentLocality, useRecentLocalitiesStore } from '../../store/recentLocalitiesStore.js';

/** INE codes of the capitals of Andalusia's provinces. */
const SUGGESTED_IDS = ['04013', '11012', '14021', '18087', '21041', '23050', '29067', '41091'];

const getLocalities = (localityIds) => localityIds.map(getLocalityById).filter(Boolean);

export function LocalitySearchScreen() {
  const { t } = useTranslation('profile');
  const respond = useScreenResponse();
  const recentIds = useRecentLocalitiesStore((state) => state.localityIds);
  const [query, setQuery] = useState('');
  const searchText = useDeferredValue(query.trim());
  const results = useMemo(() => searchLocalities(searchText), [searchText]);

  function selectLocality(locality) {
    respond(locality);
    addRecentLocality(locality.id);
  }

  const header = (
    <>
      <ScreenHeader isModal title={t('localitySearch.title')} />
      <SearchField
        autoFocus
        label={t('localitySearch.label')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
    </>
  );

  return (
    <ScrollScreen header={header} keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {searchText === '' && (
        <>
          <LocalityGroup
            title={t('localitySearch.recent')}
            icon={Clock}
            localities={getLocalities(recentIds)}
            onSelect={selectLocality}
          />
          <LocalityGroup
            title={t('localitySearch.suggested')}
            localities={getLocalities(SUGGESTED_IDS.filter((id) => !recentIds.includes(id)))}
            onSelect={selectLocality}
          />
        </>
      )}
      <LocalityGroup localities={results} onSelect={selectLocality} />
      {searchText !== '' && results.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('localitySearch.emptyTitle')}
          message={t('localitySearch.emptyMessage')}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
