import { getWiderRadiusKm } from '@rafaga/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { Notice } from '../common/Notice.js';
import { EmptyGarageIllustration } from '../illustrations/EmptyGarageIllustration.js';

/** Follows a fully loaded search: its empty state, or the ways to find more riders. */
export function RiderSearchEnd({ search, hasRows, onChangeRadius, onClearFilters }) {
  const { t } = useTranslation('riders');
  const { isSearching, radiusKm, pages } = search;
  if (pages.isTruncated) return <Notice message={t('search.truncated')} />;

  const widerRadiusKm = radiusKm && getWiderRadiusKm(radiusKm);
  const widenButton = radiusKm !== null && (
    <Button
      variant={hasRows ? 'tonal' : 'primary'}
      label={widerRadiusKm ? t('search.widen', { km: widerRadiusKm }) : t('search.widenToSpain')}
      onPress={() => onChangeRadius(widerRadiusKm)}
    />
  );
  if (hasRows) return widenButton;

  if (!isSearching) {
    return (
      <EmptyState
        illustration={EmptyGarageIllustration}
        title={t('search.noneNearbyTitle')}
        message={t('search.noneNearbyMessage', { km: radiusKm })}
      >
        {widenButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.noMatchTitle')}
      message={radiusKm ? t('search.noMatchWithin', { km: radiusKm }) : t('search.noMatchInSpain')}
    >
      {widenButton}
      <Button variant="tonal" label={t('search.clear')} onPress={onClearFilters} />
    </EmptyState>
  );
}
