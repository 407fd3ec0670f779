import { pushesAcknowledged, pushShown } from '../deviceSlice';
import { currentApi, type Thunk } from '../thunk';
import { pushAddress } from './registration';

/** How alerts reach a device with no push address. */
export const collectPushes: Thunk = async (
  dispatch,
  getState,
  { notifications },
) => {
  if (await dispatch(pushAddress)) return;
  if (!(await notifications.isPermitted())) return;

  const api = dispatch(currentApi());
  const { messages } = await api.getDuePushes();
  if (messages.length === 0) return;

  for (const { receipt, ...message } of messages) {
    // After a lost acknowledgement, a dismissed push must not come back.
    if (getState().device.shownReceipts.includes(receipt)) continue;
    await notifications.show(message);
    dispatch(pushShown(receipt));
  }
  await api.acknowledgePushes(messages.map(({ receipt }) => receipt));
  dispatch(pushesAcknowledged());
};
