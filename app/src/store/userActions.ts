import { MAX_FAVORITES, type DeviceSettings } from '@jipkkachi/core';
import {
  changeQueued,
  permissionAsked,
  regionPicked,
  resetRequested,
  selectFavorites,
} from './deviceSlice';
import { inboxOutdated } from './queries';
import { noticeRaised } from './sessionSlice';
import type { Change, LocalFavorite } from './storedState';
import { exchange } from './sync/exchange';
import { sendUnsentWork, syncDevice } from './sync/refresh';
import { updateDevice } from './sync/registration';
import { currentApi, type Thunk } from './thunk';

/** Shows at once, and is sent when it can be. Returns whether it was taken. */
const enqueue =
  (change: Change): Thunk<boolean> =>
  (dispatch, getState) => {
    // The waiting reset would silently wipe it.
    if (getState().device.isResetting) {
      dispatch(noticeRaised({ kind: 'resetWaiting' }));
      return false;
    }
    dispatch(changeQueued(change));
    void dispatch(sendUnsentWork());
    return true;
  };

/** Shows only once the server has it. */
const sendNow =
  (step: Thunk): Thunk =>
  async dispatch => {
    if (await dispatch(exchange(step))) return;
    dispatch(noticeRaised({ kind: 'notSaved' }));
  };

/** Adds a favorite, or changes its options. */
export const putFavorite =
  (favorite: LocalFavorite): Thunk<boolean> =>
  (dispatch, getState) => {
    const others = selectFavorites(getState()).filter(
      ({ complexId }) => complexId !== favorite.complexId,
    );
    if (others.length < MAX_FAVORITES) {
      return dispatch(enqueue({ type: 'put', favorite }));
    }
    dispatch(noticeRaised({ kind: 'favoritesFull' }));
    return false;
  };

export const removeFavorite = (complexId: string): Thunk<boolean> =>
  enqueue({ type: 'remove', complexId });

export const markAlertRead = (alertId: string): Thunk<boolean> =>
  enqueue({ type: 'read', alertId });

/** Never queued: sent late, it would mark alerts that nobody has seen. */
export const markAllAlertsRead = (): Thunk =>
  sendNow(async dispatch => {
    await dispatch(currentApi()).markAllAlertsRead();
    dispatch(inboxOutdated);
  });

export const changeSettings = (changes: Partial<DeviceSettings>): Thunk =>
  sendNow(updateDevice(changes));

const sendRegion = updateDevice();

/** The morning push follows the region last picked. */
export const pickReportRegion =
  (regionCode: string): Thunk =>
  async (dispatch, getState) => {
    if (regionCode === getState().device.lastRegionCode) return;
    dispatch(regionPicked(regionCode));
    await dispatch(exchange(sendRegion));
  };

export const askForPermission =
  (): Thunk =>
  async (dispatch, _getState, { notifications, pushGateway }) => {
    // The app works without it, so a failed request counts as a refusal.
    await (pushGateway ?? notifications).requestPermission().catch(() => false);
    dispatch(permissionAsked());
    await dispatch(syncDevice());
  };

export const resetDevice = (): Thunk => async (dispatch, getState) => {
  dispatch(resetRequested());
  await dispatch(exchange());
  if (getState().device.isResetting) {
    dispatch(noticeRaised({ kind: 'resetWaiting' }));
  }
};
