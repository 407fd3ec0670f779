import { saveFavoritePages } from '../copies';
import { favoritesReceived, selectFavorites } from '../deviceSlice';
import { repliesOutdated } from '../queries';
import { fellBackOnSavedData, permissionRead } from '../sessionSlice';
import { currentApi, storeState, type Thunk } from '../thunk';
import { exchange } from './exchange';
import { collectPushes } from './pushes';
import { updateDevice } from './registration';

const fetchDeviceData: Thunk = async (dispatch, _getState, { clock }) => {
  const favorites = await dispatch(currentApi()).getFavorites();
  dispatch(favoritesReceived({ favorites, at: clock().toISOString() }));
  await dispatch(updateDevice());
  await dispatch(collectPushes);
};

const keepFavoritesOffline: Thunk = (dispatch, _getState, { turns }) =>
  turns.pages(saveFavoritePages, () => dispatch(saveFavoritePages));

export const sendUnsentWork = (): Thunk => async dispatch => {
  if (await dispatch(exchange())) void dispatch(keepFavoritesOffline);
};

/** Brings the favorites, the settings and the pushes up to date. */
export const syncDevice =
  (): Thunk =>
  async (dispatch, getState, { notifications }) => {
    if (!getState().device.wasPermissionAsked) return;
    dispatch(permissionRead(await notifications.isPermitted()));
    if (await dispatch(exchange(fetchDeviceData))) {
      void dispatch(keepFavoritesOffline);
    } else if (selectFavorites(getState()).length > 0) {
      dispatch(fellBackOnSavedData());
    }
  };

export const refreshEverything = (): Thunk => dispatch => {
  dispatch(repliesOutdated);
  return dispatch(syncDevice());
};

/** Usually one request, since every phone makes it four times an hour. */
export const syncInBackground = (): Thunk => async (dispatch, getState) => {
  if (!getState().device.wasPermissionAsked) return;
  await dispatch(exchange(collectPushes));
  // The system may end the process as soon as this resolves.
  await dispatch(storeState());
};
