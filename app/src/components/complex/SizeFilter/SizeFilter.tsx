import type { ComplexDetail, ComplexQuery, DealFilter } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '../ChipRow';
import { styles } from './styles';

interface SizeFilterProps {
  bands: ComplexDetail['bands'];
  filter: DealFilter;
  onChange(filter: Pick<ComplexQuery, 'band' | 'size'>): void;
}

export function SizeFilter({
  bands,
  filter,
  onChange,
}: SizeFilterProps): ReactNode {
  const { t } = useTranslation();
  const sizes = bands.find(band => band.sizeBand === filter.band)?.sizes ?? [];
  return (
    <View style={styles.filter}>
      <ChipRow
        label={t('complex.filter.bands')}
        options={bands.map(({ sizeBand }) => ({
          value: sizeBand,
          label: t(`common.bands.${sizeBand}`),
        }))}
        value={filter.band}
        onChange={band => onChange({ band, size: undefined })}
      />
      {sizes.length > 1 && (
        <ChipRow
          key={filter.band}
          label={t('complex.filter.sizes')}
          options={[
            { value: undefined, label: t('complex.filter.allSizes') },
            ...sizes.map(size => ({ value: size, label: `${size}㎡` })),
          ]}
          value={filter.size ?? undefined}
          onChange={size => onChange({ band: filter.band, size })}
        />
      )}
    </View>
  );
}
