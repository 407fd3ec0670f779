import {
  MAX_MESSAGES_PER_RELAY_CALL,
  relayReplySchema,
  type RelayMessage,
  type RelayStatus,
} from '@jipkkachi/core';
import PQueue from 'p-queue';
import type { Context } from '../../context.ts';

const CALLS_AT_ONCE = 12;
const CALL_TIMEOUT_MS = 10_000;
/** With one call's timeout, well short of the wait before a first retry. */
const LAST_CALL_AFTER_MS = 20_000;

/** A device's messages share a call, so that they keep their order. */
function packCalls(byDevice: RelayMessage[][]): RelayMessage[][] {
  const calls: RelayMessage[][] = [];
  for (const messages of byDevice) {
    const last = calls.at(-1);
    if (last && last.length + messages.length <= MAX_MESSAGES_PER_RELAY_CALL) {
      last.push(...messages);
    } else {
      calls.push([...messages]);
    }
  }
  return calls;
}

/** Never the error's message, which may quote an address or the reply. */
function reasonOf(error: unknown): string {
  const { name, cause } = error as Error & { cause?: { code?: string } };
  return cause?.code ?? name;
}

/** Returns the relay's answer by message id. A failed call gives none. */
export async function postToRelay(
  { config, log }: Context,
  url: string,
  byDevice: RelayMessage[][],
): Promise<Map<string, RelayStatus>> {
  const answers = new Map<string, RelayStatus>();
  const failures: string[] = [];
  const token = config.PUSH_RELAY_TOKEN;
  const deadline = performance.now() + LAST_CALL_AFTER_MS;

  async function post(messages: RelayMessage[]): Promise<void> {
    if (performance.now() > deadline) {
      failures.push('TimeoutError');
      return;
    }
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ messages }),
      redirect: 'manual',
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
    if (!response.ok) {
      await response.body?.cancel();
      failures.push(`HTTP ${response.status}`);
      return;
    }
    const { results } = relayReplySchema.parse(await response.json());
    for (const { id, status } of results) answers.set(id, status);
  }

  await new PQueue({ concurrency: CALLS_AT_ONCE }).addAll(
    packCalls(byDevice).map(
      messages => () =>
        post(messages).catch(error => failures.push(reasonOf(error))),
    ),
  );
  if (failures.length > 0) {
    const reasons = [...new Set(failures)];
    log.warn({ calls: failures.length, reasons }, 'push relay failed');
  }
  return answers;
}
