import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Api } from '../services/api';
import type { Services } from '../services/platform';
import type { SavedCopies } from '../services/savedCopies';
import type { sessionSlice } from './sessionSlice';
import type { StateStorage, StoredState } from './storedState';
import type { TakeTurn } from './sync/turns';

export interface ThunkContext extends Services {
  savedCopies: SavedCopies;
  stateStorage: StateStorage;
  /** Two lines, so that a heart never waits for fifty pages to be saved. */
  turns: { device: TakeTurn; pages: TakeTurn };
}

interface ThunkState {
  device: StoredState;
  session: ReturnType<typeof sessionSlice.reducer>;
}

export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  ThunkState,
  ThunkContext,
  UnknownAction
>;

/** The API under the id of this moment, which a reset changes. */
export const currentApi =
  (): Thunk<Api> =>
  (_dispatch, getState, { api }) =>
    api(getState().device.id);

/** Resolves once the state of this moment would survive a restart. */
export const storeState =
  (): Thunk =>
  (_dispatch, getState, { stateStorage }) =>
    stateStorage.save(getState().device);
