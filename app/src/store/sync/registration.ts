import { UNKNOWN_DEVICE, type DeviceSettings } from '@jipkkachi/core';
import { createDeviceId } from '../../services/deviceId';
import { classifyFailure } from '../../services/failures';
import { deviceConfirmed, resetFinished } from '../deviceSlice';
import { inboxOutdated, repliesOutdated } from '../queries';
import { noticeRaised } from '../sessionSlice';
import { currentApi, storeState, type Thunk } from '../thunk';

/** A gateway that fails leaves the app to collect its pushes. */
export const pushAddress: Thunk<Promise<string | null>> = async (
  _dispatch,
  _getState,
  { pushGateway },
) => pushGateway?.getToken().catch(() => null) ?? null;

/** Sends what only the phone knows; the reply has the server's settings. */
export const updateDevice =
  (settings?: Partial<DeviceSettings> | null): Thunk =>
  async (dispatch, getState, { device }) => {
    const confirmed = await dispatch(currentApi()).changeDevice({
      ...settings,
      pushToken: await dispatch(pushAddress),
      language: device.language,
      reportRegionCode: getState().device.lastRegionCode,
    });
    dispatch(deviceConfirmed(confirmed));
  };

/** A device that the server forgot gets its old settings back. */
export const register: Thunk = async (dispatch, getState, { device }) => {
  // The server must never know an id that a restart would lose.
  await dispatch(storeState());
  await dispatch(currentApi()).registerDevice({
    platform: device.os,
    pushToken: await dispatch(pushAddress),
  });
  await dispatch(updateDevice(getState().device.settings));
  // An inbox asked for before now was refused.
  dispatch(inboxOutdated);
};

export const finishReset: Thunk = async (
  dispatch,
  _getState,
  { notifications, savedCopies },
) => {
  // Noted first, or a lost reply would look like a forgotten device, and
  // everything would be restored.
  await dispatch(storeState());
  try {
    await dispatch(currentApi()).deleteDevice();
  } catch (error) {
    if (classifyFailure(error).code !== UNKNOWN_DEVICE) throw error;
  }
  await savedCopies.remove(savedCopies.list('').map(({ key }) => key));
  await notifications.dismissAll();
  dispatch(resetFinished(createDeviceId()));
  dispatch(repliesOutdated);
  dispatch(noticeRaised({ kind: 'resetDone' }));
};
