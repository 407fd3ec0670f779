import type { ComplexDetail } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorite } from '../../../hooks/useFavorites';
import { Card } from '../../Card';
import { Text } from '../../Text';
import { BandChoices } from '../BandChoices';

interface FavoriteBandsProps {
  complex: ComplexDetail;
}

export function FavoriteBands({ complex }: FavoriteBandsProps): ReactNode {
  const { t } = useTranslation();
  const favorite = useFavorite(complex.id);
  if (!favorite) return null;
  return (
    <Card>
      <Text variant="strong">{t('favorites.sizes.title')}</Text>
      <BandChoices favorite={favorite} />
    </Card>
  );
}
