import type { TappedPush, Unsubscribe } from './platform';

interface TapRelay {
  report(push: TappedPush): void;
  listen(listener: (push: TappedPush) => void): Unsubscribe;
}

/** Holds the tap that starts the app until the app listens. */
export function createTapRelay(): TapRelay {
  let current: ((push: TappedPush) => void) | undefined;
  let held: TappedPush | undefined;

  return {
    report(push) {
      if (current) current(push);
      else held = push;
    },
    listen(listener) {
      current = listener;
      if (held) listener(held);
      held = undefined;
      return () => {
        current = undefined;
      };
    },
  };
}
