import {
  SIZE_BANDS,
  type ComplexDetail,
  type Deal,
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

const filingOrder = (deal: Deal): string => `${deal.filedOn} ${deal.dealDate}`;

/** What a new favorite's row shows until the server answers. */
const lastFiledOnPage = ({ deals, focus }: ComplexDetail): Deal | null =>
  [focus, ...deals].reduce<Deal | null>((last, deal) => {
    if (!deal || deal.cancelled) return last;
    return last && filingOrder(last) >= filingOrder(deal) ? last : deal;
  }, null);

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
          lastDeal: lastFiledOnPage(complex),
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
