import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { searchGarage } from '@rafaga/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { useMotorcycleText } from '../../hooks/garage/useMotorcycleText.js';
import { RadioRow } from '../common/RadioRow.js';
import { SearchField } from '../common/SearchField.js';
import { Spinner } from '../common/Spinner.js';
import { Text } from '../common/Text.js';
import { MotorcycleIllustration } from '../illustrations/MotorcycleIllustration.js';
import { MAX_COUNT_WITHOUT_SEARCH } from './GarageList.js';

function ChoiceRow({ motorcycle, isSaving, ...props }) {
  const styles = useStyles(createStyles);
  const { name, details } = useMotorcycleText(motorcycle);
  const picture = (
    <View style={styles.picture}>
      <MotorcycleIllustration type={motorcycle.type} color={motorcycle.color} width={72} />
    </View>
  );
  return (
    <RadioRow
      title={name}
      subtitle={details}
      leading={picture}
      {...(isSaving && { trailing: <Spinner /> })}
      {...props}
    />
  );
}

/** A sheet does not virtualize its rows, so a large garage shows only its first matches. */
export function MotorcycleChoices({ motorcycles, selectedId, savingId, onSelect }) {
  const { t } = useTranslation('garage');
  const [searchText, setSearchText] = useState('');
  const matches = searchGarage(motorcycles, searchText);
  const omittedCount = matches.length - MAX_COUNT_WITHOUT_SEARCH;

  return (
    <>
      {motorcycles.length > MAX_COUNT_WITHOUT_SEARCH && (
        <SearchField
          label={t('search.label')}
          value={searchText}
          onChangeText={setSearchText}
          inputComponent={BottomSheetTextInput}
        />
      )}
      <View role="radiogroup" aria-label={t('myGarage')}>
        {matches.slice(0, MAX_COUNT_WITHOUT_SEARCH).map((motorcycle) => (
          <ChoiceRow
            key={motorcycle.id}
            motorcycle={motorcycle}
            isSelected={motorcycle.id === selectedId}
            isSaving={motorcycle.id === savingId}
            disabled={savingId !== null}
            onPress={() => onSelect(motorcycle)}
          />
        ))}
      </View>
      {(omittedCount > 0 || matches.length === 0) && (
        <Text variant="secondary" color="textSecondary" align="center">
          {omittedCount > 0 ? t('search.more', { count: omittedCount }) : t('search.noMatch')}
        </Text>
      )}
    </>
  );
}

const createStyles = (colors) => ({
  picture: {
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.illustrationBackground,
  },
});
