import { FAVORITES_FULL_MESSAGE, UNKNOWN_DEVICE } from '@jipkkachi/core';
import type { Api } from '../../services/api';
import { classifyFailure, isPassing } from '../../services/failures';
import { changeConfirmed, changeRefused } from '../deviceSlice';
import { inboxOutdated } from '../queries';
import { noticeRaised, type Notice } from '../sessionSlice';
import type { Change } from '../storedState';
import { currentApi, type Thunk } from '../thunk';

/** Resolves to the change as the server made it. Repeating one is harmless. */
async function send(api: Api, change: Change): Promise<Change> {
  switch (change.type) {
    case 'put': {
      const { complexId, alertsOn, sizeBands, createdAt } = change.favorite;
      const made = await api.putFavorite(complexId, { alertsOn, sizeBands });
      return { type: 'put', favorite: { ...made, createdAt } };
    }
    case 'remove':
      await api.deleteFavorite(change.complexId);
      return change;
    case 'read':
      await api.markAlertRead(change.alertId);
      return change;
  }
}

const refusalNotice = (message: string): Notice =>
  message === FAVORITES_FULL_MESSAGE
    ? { kind: 'favoritesFull' }
    : { kind: 'refused', message };

/** In order. A refused change is dropped; an unanswered one stays first. */
export const replayQueue: Thunk = async (dispatch, getState) => {
  for (;;) {
    const [change] = getState().device.queue;
    if (!change) return;
    try {
      dispatch(changeConfirmed(await send(dispatch(currentApi()), change)));
      if (change.type === 'read') dispatch(inboxOutdated);
    } catch (error) {
      const { kind, code, message = '' } = classifyFailure(error);
      if (isPassing(kind) || code === UNKNOWN_DEVICE) throw error;
      dispatch(changeRefused());
      if (change.type !== 'read')
        dispatch(noticeRaised(refusalNotice(message)));
    }
  }
};
