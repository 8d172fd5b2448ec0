import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/common/useTheme.js';

export function Spinner({ color = 'primary', size = 'small', style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessibilityLabel={t('loading')}
      color={colors[color]}
      size={size}
      style={style}
    />
  );
}
