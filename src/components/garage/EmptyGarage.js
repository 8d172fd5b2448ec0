import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { EmptyGarageIllustration } from '../illustrations/EmptyGarageIllustration.js';

export function EmptyGarage({ onAdd, style }) {
  const { t } = useTranslation('garage');
  return (
    <EmptyState
      illustration={EmptyGarageIllustration}
      title={t('empty.title')}
      message={t('empty.message')}
      style={style}
    >
      <Button label={t('add')} icon={Plus} onPress={onAdd} />
    </EmptyState>
  );
}
