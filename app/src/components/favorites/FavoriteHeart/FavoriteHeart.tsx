import type { ComplexDetail } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavoriteActions } from '../../../hooks/useFavoriteActions';
import { useFavorite } from '../../../hooks/useFavorites';
import { IconButton } from '../../IconButton';

interface FavoriteHeartProps {
  complex: ComplexDetail;
}

export function FavoriteHeart({ complex }: FavoriteHeartProps): ReactNode {
  const { t } = useTranslation();
  const favorite = useFavorite(complex.id);
  const { add, remove } = useFavoriteActions();
  return (
    <IconButton
      icon={favorite ? 'heart' : 'heart-outline'}
      color={favorite ? 'up' : 'ink'}
      ground="glass"
      label={t(favorite ? 'favorites.remove' : 'favorites.add')}
      onPress={() => (favorite ? remove(favorite) : add(complex))}
    />
  );
}
