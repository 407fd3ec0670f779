import {
  SIZE_BANDS,
  type ComplexDetail,
  type FavoriteOptions,
} from '@jipkkachi/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toasts';
import { useAppDispatch } from '../store/hooks';
import type { LocalFavorite } from '../store/storedState';
import { putFavorite, removeFavorite } from '../store/userActions';
import { usePlatform } from './usePlatform';

interface FavoriteActions {
  add(complex: ComplexDetail): void;
  change(favorite: LocalFavorite, options: Partial<FavoriteOptions>): void;
  /** Offers an undo. */
  remove(favorite: LocalFavorite): void;
}

export function useFavoriteActions(): FavoriteActions {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const dispatch = useAppDispatch();

  return {
    add(complex) {
      const wasAdded = dispatch(
        putFavorite({
          complexId: complex.id,
          complexName: complex.name,
          regionCode: complex.regionCode,
          dongName: complex.dongName,
          alertsOn: true,
          sizeBands: [...SIZE_BANDS],
          createdAt: clock().toISOString(),
          // Until the server answers, the row shows the deal that was open.
          lastDeal: complex.focus,
          todayDeals: [],
        }),
      );
      if (wasAdded) showToast(t('favorites.added'));
    },
    change(favorite, options) {
      dispatch(putFavorite({ ...favorite, ...options }));
    },
    remove(favorite) {
      if (!dispatch(removeFavorite(favorite.complexId))) return;
      showToast(t('favorites.removed', { name: favorite.complexName }), {
        label: t('favorites.undo'),
        onPress: () => dispatch(putFavorite(favorite)),
      });
    },
  };
}
