import type { RelayMessage } from '@jipkkachi/core';
import type {
  Notifications,
  PushGateway,
} from '../app/src/services/platform.ts';

export const LOCAL_PUSH_TOKEN = 'local-push-token';

const POLL_MS = 1000;

interface RelayedPushes {
  messages: RelayMessage[];
  next: number;
}

/** Stands in for a push vendor: shows what the dev relay has accepted. */
export function createLocalPushGateway(
  controlsUrl: string,
  notifications: Notifications,
): PushGateway {
  let query = '';

  async function showNewPushes(): Promise<void> {
    const reply = await fetch(`${controlsUrl}/pushes${query}`);
    if (!reply.ok) return;
    const { messages, next } = (await reply.json()) as RelayedPushes;
    query = `?after=${next}`;
    for (const message of messages) {
      if (message.token === LOCAL_PUSH_TOKEN) await notifications.show(message);
    }
  }

  function poll(): void {
    // Offline, or with the dev server restarting, the next poll catches up.
    const again = () => setTimeout(poll, POLL_MS);
    showNewPushes().then(again, again);
  }
  poll();

  return {
    requestPermission: () => notifications.requestPermission(),
    getToken: async () =>
      (await notifications.isPermitted()) ? LOCAL_PUSH_TOKEN : null,
    // The token never changes, and `notifications` reports the taps.
    onToken: () => () => {},
    onOpen: () => () => {},
  };
}
