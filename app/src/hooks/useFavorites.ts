import { selectFavorites } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';
import type { LocalFavorite } from '../store/storedState';

/** Newest first, with unsent changes already applied. */
export const useFavorites = (): LocalFavorite[] =>
  useAppSelector(selectFavorites);

export const useFavorite = (
  complexId: string | undefined,
): LocalFavorite | undefined =>
  useAppSelector(state =>
    selectFavorites(state).find(favorite => favorite.complexId === complexId),
  );
