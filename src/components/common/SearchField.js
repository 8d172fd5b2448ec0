import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

const MAX_QUERY_LENGTH = 80;

/** `label` is both the placeholder and the accessible name. */
export function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      icon={Search}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      boxStyle={styles.box}
      trailing={
        value !== '' && (
          <IconButton
            isPlain
            icon={X}
            color="textSecondary"
            label={t('actions.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.pill, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
