import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Services, Unsubscribe } from '../../services/platform';
import { onPushTap } from '../../services/pushTaps';
import { openPush } from '../openPush';
import type { AppStore } from '../openStore';
import { countOpen } from '../rating';
import { refreshEverything, syncDevice } from './refresh';

/** A server that comes back sends no event, unlike a connection. */
const RETRY_MS = 30_000;
/** A morning's pushes arrive together, and need one refresh. */
const PUSH_BURST_MS = 300;
/** Coming back sooner, as from the share sheet, is not opening the app. */
const AWAY_BEFORE_NEW_OPEN_MS = 30 * 60 * 1000;

function onForeground(
  { clock }: Services,
  listener: (awayMs: number) => void,
): Unsubscribe {
  let leftAt: Date | undefined;
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') leftAt = clock();
    if (state !== 'active') return;
    listener(leftAt ? clock().getTime() - leftAt.getTime() : 0);
    leftAt = undefined;
  });
  return () => subscription.remove();
}

function onReconnect(listener: () => void): Unsubscribe {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null) return;
    if (isConnected && wasOffline) listener();
    wasOffline = !isConnected;
  });
}

function onPushBurst(
  { notifications }: Services,
  listener: () => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = notifications.onShow(() => {
    clearTimeout(timer);
    timer = setTimeout(listener, PUSH_BURST_MS);
  });
  return () => {
    clearTimeout(timer);
    stop();
  };
}

/** Ties the store to the phone's events while the app is mounted. */
export function keepInSync(
  { dispatch, getState }: AppStore,
  services: Services,
): Unsubscribe {
  const refresh = () => void dispatch(refreshEverything());

  // iOS also mounts the app for a background fetch, which nobody opened.
  let wasOpened = AppState.currentState === 'active';
  if (wasOpened) {
    void dispatch(countOpen());
    void dispatch(syncDevice());
  }

  const retries = setInterval(() => {
    const isInUse = AppState.currentState === 'active';
    if (isInUse && getState().session.syncFailure) refresh();
  }, RETRY_MS);

  const stops = [
    () => clearInterval(retries),
    onForeground(services, awayMs => {
      if (!wasOpened || awayMs >= AWAY_BEFORE_NEW_OPEN_MS)
        void dispatch(countOpen());
      wasOpened = true;
      refresh();
    }),
    onReconnect(refresh),
    onPushBurst(services, refresh),
    onPushTap(services, push => void dispatch(openPush(push))),
    services.pushGateway?.onToken(() => void dispatch(syncDevice())),
  ];
  return () => stops.forEach(stop => stop?.());
}
