import { expect, test } from 'vitest';
import { startCommand } from '../support/command.ts';
import { filing, testWorld } from '../support/world.ts';

test('an operator goes from an empty database to a served report, and stops it', async () => {
  const { env, feed, sql } = await testWorld();
  const run = (...args) => startCommand(env, ...args).ended;
  await sql('drop schema public cascade; create schema public');

  expect(await run('load')).toMatchObject({
    code: 1,
    output: expect.stringContaining('Run `migrate` first'),
  });
  expect(await run('migrate')).toMatchObject({
    code: 0,
    last: { msg: 'migrate finished' },
  });
  expect((await run('migrate')).last.applied).toEqual([]);
  expect(await sql('select from regions')).toHaveLength(272);
  expect((await run('backfill', '--from', '202508')).output).toContain(
    'Run `load` first',
  );

  feed.add(filing(), filing({ dealDate: '2025-08-20' }));
  expect(await run('load', '--date', '2026-08-09')).toMatchObject({
    code: 0,
    last: {
      msg: 'load finished',
      requests: 3072,
      deals: { history: 1 },
      failedDistricts: [],
    },
  });
  expect(await run('load', '--date', '2026-08-08')).toMatchObject({
    code: 1,
    output: expect.stringContaining('before the last load'),
  });
  expect(await run('load', '--date', '2999-01-01')).toMatchObject({
    code: 1,
    output: expect.stringContaining('has not begun'),
  });
  expect(await run('backfill', '--from', '202508')).toMatchObject({
    code: 0,
    last: { requests: 256, deals: { history: 1 } },
  });

  const serve = startCommand(env, 'serve');
  await expect.poll(() => serve.lines()).toHaveLength(1);
  expect(
    (await fetch(`http://127.0.0.1:${serve.lines()[0].port}/health`)).status,
  ).toBe(200);
  serve.child.kill('SIGTERM');
  expect(await serve.ended).toMatchObject({
    code: 0,
    last: { msg: 'serve stopped' },
  });
}, 240_000);

test.each([
  [{ DATABASE_URL: '' }, ['serve'], 'DATABASE_URL is not set'],
  [{ PORT: 'eighty' }, ['serve'], 'PORT must be a number'],
  [{ MOLIT_SERVICE_KEY: '' }, ['work'], 'MOLIT_SERVICE_KEY is not set'],
  [{ MOLIT_SERVICE_KEY: 'wrong' }, ['load'], 'key is not registered'],
  [{}, ['load', '--date', '2026-02-30'], 'YYYY-MM-DD'],
  [{}, ['backfill', '--from', '202613'], 'YYYYMM'],
])('%j %j fails, naming the cause', async (changes, args, cause) => {
  const { env } = await testWorld();
  const { code, output } = await startCommand({ ...env, ...changes }, ...args)
    .ended;
  expect(code).toBe(1);
  expect(output).toContain(cause);
  expect(output).not.toMatch(/\bat .*\.ts:\d/);
});
