import { ELECTRIC_CC } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../common/useFormat.js';

export function getMotorcycleName({ make, model }) {
  return `${make} ${model}`;
}

/** Returns `{ name: 'Honda Africa Twin', details: 'Trail · 1,084 cc' }`. */
export function useMotorcycleText(motorcycle) {
  const { t } = useTranslation('garage');
  const { formatNumber } = useFormat();
  const { type, cc } = motorcycle;
  const engine = cc === ELECTRIC_CC ? t('electric') : t('displacement', { cc: formatNumber(cc) });
  return {
    name: getMotorcycleName(motorcycle),
    details: `${t(`motorcycleTypes.${type}`)} · ${engine}`,
  };
}
