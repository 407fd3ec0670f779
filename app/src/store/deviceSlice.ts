import { deviceSettingsSchema, type Device } from '@jipkkachi/core';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  freshState,
  type Change,
  type LocalFavorite,
  type StoredState,
} from './storedState';

const newestFirst = (favorites: LocalFavorite[]): LocalFavorite[] =>
  [...favorites].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );

function applyChange(
  favorites: LocalFavorite[],
  change: Change,
): LocalFavorite[] {
  if (change.type === 'read') return favorites;
  if (change.type === 'remove') {
    return favorites.filter(({ complexId }) => complexId !== change.complexId);
  }
  const { favorite } = change;
  const old = favorites.find(
    ({ complexId }) => complexId === favorite.complexId,
  );
  return old
    ? favorites.map(other => (other === old ? favorite : other))
    : newestFirst([favorite, ...favorites]);
}

/** All that outlives a restart, caches aside. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: freshState,
  reducers: {
    appOpened(state) {
      state.openCount += 1;
    },
    ratingPrompted(state, { payload }: PayloadAction<string>) {
      state.ratingPromptedAt = payload;
    },
    permissionAsked(state) {
      state.wasPermissionAsked = true;
    },
    regionPicked(state, { payload }: PayloadAction<string>) {
      state.lastRegionCode = payload;
    },
    deviceConfirmed(state, { payload }: PayloadAction<Device>) {
      state.isRegistered = true;
      state.settings = deviceSettingsSchema.parse(payload);
    },
    /** Everything that the server lost becomes unsent work. */
    deviceForgotten(state) {
      state.queue = state.queue
        .reduce(applyChange, state.favoritesMirror)
        .map((favorite): Change => ({ type: 'put', favorite }))
        .reverse();
      state.favoritesMirror = [];
      state.isRegistered = false;
    },
    changeQueued(state, { payload }: PayloadAction<Change>) {
      state.queue.push(payload);
    },
    /** Carries the oldest change as the server made it. */
    changeConfirmed(state, { payload }: PayloadAction<Change>) {
      state.queue.shift();
      state.favoritesMirror = applyChange(state.favoritesMirror, payload);
    },
    changeRefused(state) {
      state.queue.shift();
    },
    favoritesReceived(
      state,
      { payload }: PayloadAction<{ favorites: LocalFavorite[]; at: string }>,
    ) {
      // The phone's own dates keep a row in its place after an undo.
      const addedAt = new Map(
        state.favoritesMirror.map(old => [old.complexId, old.createdAt]),
      );
      state.favoritesMirror = newestFirst(
        payload.favorites.map(favorite => ({
          ...favorite,
          createdAt: addedAt.get(favorite.complexId) ?? favorite.createdAt,
        })),
      );
      state.favoritesSavedAt = payload.at;
    },
    pushShown(state, { payload }: PayloadAction<string>) {
      state.shownReceipts.push(payload);
    },
    pushesAcknowledged(state) {
      state.shownReceipts = [];
    },
    resetRequested(state) {
      state.isResetting = true;
    },
    /** Carries the new id. What is about the phone, not its data, stays. */
    resetFinished: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      id: payload,
      queue: [],
      isRegistered: false,
      isResetting: false,
      settings: null,
      favoritesMirror: [],
      shownReceipts: [],
    }),
  },
  selectors: {
    /** The server's favorites, with the unsent changes on top. */
    selectFavorites: createSelector(
      [
        (state: StoredState) => state.favoritesMirror,
        (state: StoredState) => state.queue,
      ],
      (mirror, queue) => queue.reduce(applyChange, mirror),
    ),
  },
});

export const {
  appOpened,
  changeConfirmed,
  changeQueued,
  changeRefused,
  deviceConfirmed,
  deviceForgotten,
  favoritesReceived,
  permissionAsked,
  pushesAcknowledged,
  pushShown,
  ratingPrompted,
  regionPicked,
  resetFinished,
  resetRequested,
} = deviceSlice.actions;

export const { selectFavorites } = deviceSlice.selectors;
