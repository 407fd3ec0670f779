import { SIZE_BANDS, type SizeBand } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFavoriteActions } from '../../../hooks/useFavoriteActions';
import type { LocalFavorite } from '../../../store/storedState';
import { Chip } from '../../Chip';
import { Text } from '../../Text';
import { showToast } from '../../Toasts';
import { styles } from './styles';

interface BandChoicesProps {
  favorite: LocalFavorite;
}

export function BandChoices({ favorite }: BandChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { change } = useFavoriteActions();
  const isFollowed = (band: SizeBand) => favorite.sizeBands.includes(band);

  function toggle(toggled: SizeBand): void {
    const sizeBands = SIZE_BANDS.filter(
      band => isFollowed(band) !== (band === toggled),
    );
    if (sizeBands.length > 0) change(favorite, { sizeBands });
    else showToast(t('favorites.sizes.keepOne'));
  }

  return (
    <View>
      <Text variant="caption" color="muted">
        {t('favorites.sizes.message')}
      </Text>
      <View
        role="group"
        aria-label={t('favorites.sizes.title')}
        style={styles.chips}>
        {SIZE_BANDS.map(band => (
          <Chip
            key={band}
            role="checkbox"
            label={t(`common.bands.${band}`)}
            selected={isFollowed(band)}
            onPress={() => toggle(band)}
          />
        ))}
      </View>
    </View>
  );
}
