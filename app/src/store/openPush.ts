import type { AlertPage } from '@jipkkachi/core';
import type { TappedPush } from '../services/platform';
import type { Copy } from '../services/savedCopies';
import { fetchAndSave, readSaved } from './copies';
import type { ResourceRequest } from './resources';
import { pushTapped } from './sessionSlice';
import type { Thunk } from './thunk';
import { markAlertRead } from './userActions';

const findDealOfAlert =
  (alertId: string): Thunk<Promise<string | undefined>> =>
  async (dispatch, getState) => {
    const inbox: ResourceRequest<'inbox'> = {
      name: 'inbox',
      arg: { deviceId: getState().device.id },
    };
    const findIn = (page: Copy<AlertPage> | null) =>
      page?.data.alerts.find(({ id }) => id === alertId)?.dealId;
    return (
      findIn(await dispatch(readSaved(inbox))) ??
      findIn(await dispatch(fetchAndSave(inbox)).catch(() => null))
    );
  };

/** Leaves the push for the navigator, and marks its alert read. */
export const openPush =
  (push: TappedPush): Thunk =>
  async dispatch => {
    const { alertId } = push;
    const dealId =
      push.dealId ?? (alertId && (await dispatch(findDealOfAlert(alertId))));
    dispatch(pushTapped({ ...push, dealId }));
    if (alertId) dispatch(markAlertRead(alertId));
  };
