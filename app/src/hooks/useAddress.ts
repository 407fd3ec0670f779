import type { Complex } from '@jipkkachi/core';
import { useTranslation } from 'react-i18next';
import { useRegionNames } from './useRegionNames';

/** "서울 마포구 염리동 520" */
export function useAddress(): (complex: Complex) => string {
  const { t } = useTranslation();
  const names = useRegionNames();
  return ({ regionCode, dongName, lot }) =>
    t('complex.address', {
      region: names.fullName(regionCode),
      place: lot ? `${dongName} ${lot}` : dongName,
    });
}
