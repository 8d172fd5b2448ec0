import Compass from 'lucide-react-native/icons/compass';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/common/EmptyState.js';
import { ListRow } from '../../components/common/ListRow.js';
import { RowGroup } from '../../components/common/RowGroup.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { SearchField } from '../../components/common/SearchField.js';
import { Text } from '../../components/common/Text.js';
import { RiderList } from '../../components/riders/RiderList.js';
import { RiderListFooter } from '../../components/riders/RiderListFooter.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useScreenResponse } from '../../hooks/common/useScreenRequest.js';
import { useGuideCandidates } from '../../hooks/riders/useGuideCandidates.js';

/** Responds with `{ id, displayName }`, or null to remove the current guide, `guideId`. */
export function GuidePickerScreen({ route }) {
  const { t } = useTranslation('riders');
  const insets = useSafeAreaInsets();
  const respond = useScreenResponse();
  const [nameText, setNameText] = useState('');
  const { coRiders, followers, pages } = useGuideCandidates(nameText);
  const hasRows = coRiders.length + followers.length > 0;

  return (
    <Screen>
      <ScreenHeader isModal title={t('guide.title')} />
      <SearchField
        label={t('search.label')}
        value={nameText}
        onChangeText={setNameText}
        style={styles.search}
      />
      <RiderList
        sections={[
          { key: 'known', title: t('sections.riddenWith'), riders: coRiders },
          { key: 'followers', title: t('follows.followers.title'), riders: followers },
        ]}
        bottomInset={insets.bottom}
        onPressRider={({ id, displayName }) => respond({ id, displayName })}
        onRefresh={pages.refetch}
        onEndReached={pages.loadMore}
        header={
          route.params.guideId && nameText === '' ? (
            <RowGroup style={styles.noGuide}>
              <ListRow
                icon={UserX}
                title={t('guide.none')}
                trailing={null}
                onPress={() => respond(null)}
              />
            </RowGroup>
          ) : null
        }
        footer={
          <RiderListFooter pages={pages} hasRows={hasRows}>
            {hasRows ? (
              <Text variant="secondary" color="textSecondary" align="center">
                {t('guide.explanation')}
              </Text>
            ) : (
              <EmptyState
                icon={Compass}
                title={t(nameText === '' ? 'guide.emptyTitle' : 'search.noMatchTitle')}
                message={t('guide.emptyMessage')}
              />
            )}
          </RiderListFooter>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  noGuide: { marginTop: SPACING.xs },
});
