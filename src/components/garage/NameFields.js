import { suggestMakes } from '@rafaga/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { Chip } from '../common/Chip.js';
import { ChipRow } from '../common/ChipRow.js';
import { MotorcycleTextField } from './MotorcycleTextField.js';

const MAX_SUGGESTION_COUNT = 12;

/** Make and model, with suggestions until the make is a common one. */
export function NameFields() {
  const { setFocus, setValue } = useFormContext();
  const make = useWatch({ name: 'make' });
  const suggestions = suggestMakes(make).slice(0, MAX_SUGGESTION_COUNT);
  const hasSuggestions = suggestions.length > 0 && !suggestions.includes(make);
  const textProps = {
    autoCapitalize: 'words',
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    style: styles.field,
  };

  function selectMake(suggestion) {
    setValue('make', suggestion, { shouldDirty: true, shouldValidate: true });
    setFocus('model');
  }

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <MotorcycleTextField name="make" onSubmitEditing={() => setFocus('model')} {...textProps} />
        <MotorcycleTextField
          name="model"
          onSubmitEditing={() => setFocus('displacement')}
          {...textProps}
        />
      </View>
      {hasSuggestions && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              role="button"
              label={suggestion}
              onPress={() => selectMake(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: 10 },
  field: { flex: 1 },
});
