import type { StackParams } from '../navigation/routes';
import type { Services, TappedPush, Unsubscribe } from './platform';

type Route = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

/** One tap can be reported twice; a later tap on a like push is a new one. */
const REPEAT_WINDOW_MS = 3000;

export function routeOfPush({
  kind,
  complexId,
  dealId,
  regionCode,
}: TappedPush): Route {
  if (complexId) return { name: 'Complex', params: { complexId, dealId } };
  if (kind !== 'morning') return { name: 'Inbox', params: undefined };
  return {
    name: 'Tabs',
    params: {
      screen: 'Report',
      params: regionCode ? { regionCode } : undefined,
    },
  };
}

/** Reports each tap once, whether the gateway or the system saw it. */
export function onPushTap(
  { clock, notifications, pushGateway }: Services,
  listener: (push: TappedPush) => void,
): Unsubscribe {
  let last = { identity: '', at: 0 };

  function report(push: TappedPush): void {
    const identity = push.alertId ?? `${push.kind} ${push.complexId}`;
    const at = clock().getTime();
    if (identity === last.identity && at - last.at < REPEAT_WINDOW_MS) return;
    last = { identity, at };
    listener(push);
  }

  const stops = [notifications.onOpen(report), pushGateway?.onOpen(report)];
  return () => stops.forEach(stop => stop?.());
}
