import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Services, Unsubscribe } from '../../services/platform';
import { onPushTap } from '../../services/pushTaps';
import { openPush } from '../openPush';
import type { AppStore } from '../openStore';
import { refreshEverything, syncDevice } from './refresh';

/** A server that comes back sends no event, unlike a connection. */
const RETRY_MS = 30_000;
/** A morning's pushes arrive together, and need one refresh. */
const PUSH_BURST_MS = 300;

const isInUse = (): boolean => AppState.currentState === 'active';

function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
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

  // iOS also mounts the app for a background fetch.
  if (isInUse()) void dispatch(syncDevice());

  const retries = setInterval(() => {
    if (isInUse() && getState().session.syncFailure) refresh();
  }, RETRY_MS);

  const stops = [
    () => clearInterval(retries),
    onForeground(refresh),
    onReconnect(refresh),
    onPushBurst(services, refresh),
    onPushTap(services, push => void dispatch(openPush(push))),
    services.pushGateway?.onToken(() => void dispatch(syncDevice())),
  ];
  return () => stops.forEach(stop => stop?.());
}
