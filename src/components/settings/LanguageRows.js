import { LANGUAGES } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../hooks/common/useLanguage.js';
import { RadioRow } from '../common/RadioRow.js';
import { RowGroup } from '../common/RowGroup.js';

export function LanguageRows() {
  const { t } = useTranslation('me');
  const { languageOverride, setLanguageOverride } = useLanguage();
  return (
    <View role="radiogroup" aria-label={t('settings.language')}>
      <RowGroup>
        {[null, ...LANGUAGES].map((language) => (
          <RadioRow
            key={String(language)}
            title={t(language ? `settings.languageNames.${language}` : 'settings.deviceLanguage')}
            isSelected={language === languageOverride}
            onPress={() => setLanguageOverride(language)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
