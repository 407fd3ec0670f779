import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { testWorld } from '../support/world.ts';

test('malformed requests get a 4xx with a message', async () => {
  const { call } = await testWorld();
  const statuses = {
    '/reports?date=2026-02-30': 400,
    '/reports?date=0000-01-01': 400,
    '/reports?date=2026-08-01&date=2026-08-02': 400,
    "/reports?region=1'--": 400,
    '/reports?region=%00': 400,
    '/reports?region=99999': 404,
    '/complexes/%E0%A4%A': 400,
    '/nowhere': 404,
    [`/reports?region=${'1'.repeat(20_000)}`]: 431,
  };
  for (const [path, status] of Object.entries(statuses)) {
    expect(await call('GET', path), path.slice(0, 60)).toEqual({
      status,
      body: { message: expect.stringMatching(/^[^\n]{5,200}$/) },
    });
  }
});

test('one hasty phone is refused, and others on its carrier address are not', async () => {
  const { call } = await testWorld({ env: { API_REQUESTS_PER_MINUTE: '3' } });
  const statusFor = async device =>
    (await call('GET', '/regions', { device })).status;
  const hasty = randomUUID();
  const statuses = [];
  for (const device of [hasty, hasty, hasty, hasty, randomUUID()])
    statuses.push(await statusFor(device));
  expect(statuses).toEqual([200, 200, 200, 429, 200]);
  expect((await call('GET', '/health', { device: hasty })).status).toBe(200);
});

test('a new id for each request does not escape the limit on its address', async () => {
  const { call } = await testWorld({ env: { API_REQUESTS_PER_MINUTE: '1' } });
  const statuses = [];
  for (let count = 0; count < 201; count += 1) {
    statuses.push(
      (await call('GET', '/regions', { device: randomUUID() })).status,
    );
  }
  expect(statuses.indexOf(429)).toBe(200);
});

test('a database fault is a 503 that tells nothing, and is logged by route', async () => {
  const { call, sql, logs } = await testWorld();
  await sql('drop table reports');
  expect(await call('GET', '/reports?region=11000')).toEqual({
    status: 503,
    body: { message: 'The service cannot answer now. Try again soon.' },
  });
  expect(logs.at(-1)).toMatchObject({
    msg: 'request failed',
    route: '/reports',
  });
});
