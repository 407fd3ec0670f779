import type { Clock } from '@jipkkachi/core';
import { AppState, type AppStateStatus } from 'react-native';
import type { Unsubscribe } from '../services/platform';
import { appOpened } from './deviceSlice';
import type { AppStore } from './openStore';
import { offerRating } from './rating';

/** Coming back sooner, as from the share sheet, is not opening the app. */
const AWAY_BEFORE_NEW_OPEN_MS = 30 * 60 * 1000;
/** The user first gets to read what they came for. */
const RATING_DELAY_MS = 20_000;

/** Counts each time that the user opens the app, for the rating prompt. */
export function countOpens({ dispatch }: AppStore, clock: Clock): Unsubscribe {
  let awaySince: number | undefined = -Infinity;
  let offer: ReturnType<typeof setTimeout> | undefined;

  function follow(state: AppStateStatus): void {
    const now = clock().getTime();
    if (state !== 'active') {
      awaySince ??= now;
      clearTimeout(offer);
      return;
    }
    if (awaySince !== undefined && now - awaySince >= AWAY_BEFORE_NEW_OPEN_MS) {
      dispatch(appOpened());
      offer = setTimeout(() => dispatch(offerRating()), RATING_DELAY_MS);
    }
    awaySince = undefined;
  }

  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    clearTimeout(offer);
    subscription.remove();
  };
}
