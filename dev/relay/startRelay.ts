import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  relayCallSchema,
  type RelayMessage,
  type RelayStatus,
} from '@jipkkachi/core';
import express, { type Request, type Response } from 'express';

export interface Relay {
  /** For `PUSH_RELAY_URL`. */
  url: string;
  /** Every message accepted so far, in order, repeats included. */
  messages: RelayMessage[];
  /** Replace it to answer otherwise. Undefined leaves the result out. */
  answer(message: RelayMessage): RelayStatus | undefined;
  /**
   * Runs first in each call, and is awaited. To play a fault it replies, drops
   * the connection or never resolves; the call's messages are then not taken.
   */
  onCall?(request: Request, response: Response): unknown;
  stop(): Promise<void>;
}

/** A stand-in for the push relay, on a free loopback port. */
export async function startRelay({
  latencyMs = 0,
}: { latencyMs?: number } = {}): Promise<Relay> {
  const server = express()
    .use(express.json({ limit: '500kb' }))
    .post('/', async (request, response) => {
      const { messages } = relayCallSchema.parse(request.body);
      await relay.onCall?.(request, response);
      if (response.headersSent || request.socket.destroyed) return;
      const results = messages.flatMap(message => {
        const status = relay.answer(message);
        if (status === 'accepted') relay.messages.push(message);
        return status ? [{ id: message.id, status }] : [];
      });
      await sleep(latencyMs);
      response.json({ results });
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  const relay: Relay = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    messages: [],
    answer: () => 'accepted',
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return relay;
}
