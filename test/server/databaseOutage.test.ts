import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { createContext } from '../../server/src/context.ts';
import { startWorker } from '../../server/src/jobs/worker.ts';
import { filing, testWorld } from '../support/world.ts';

/** A way to the test's database that can be cut and mended. */
async function startLink(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const server = createServer(socket => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    mend: () => once(server.listen(Number(url.port), '127.0.0.1'), 'listening'),
    cut() {
      server.close();
      for (const socket of sockets.splice(0)) socket.destroy();
    },
  };
}

test('the worker outlives a database outage in the middle of a load', async () => {
  const world = await testWorld();
  const link = await startLink(world.env.DATABASE_URL);
  const { config, clock, log } = world.context;
  const context = createContext(
    { ...config, DATABASE_URL: link.url },
    { clock, log },
  );
  const messages = () => world.logs.map(({ msg }) => msg);
  world.feed.add(filing());
  world.feed.intercept = () => {
    world.feed.intercept = undefined;
    link.cut();
  };

  const worker = await startWorker(context, {
    districts: world.districts,
    historyFrom: '2025-09',
  });
  onTestFinished(async () => {
    await worker.stop();
    await context.db.close();
    link.cut();
  });
  await expect.poll(messages).toContain('load failed');
  await expect.poll(messages).toContain('delivery interrupted');
  await link.mend();
  // The tick that the next minute would bring.
  await world.sql(`select graphile_worker.add_job('load')`);
  await expect.poll(messages, { timeout: 45_000 }).toContain('load finished');
  expect(await world.sql('select from deals')).toHaveLength(1);
});
