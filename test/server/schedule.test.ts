import { expect, test } from 'vitest';
import { gatewayError } from '../../dev/feed/standInFeed.ts';
import {
  createDeadlineCheck,
  runLoadTick,
} from '../../server/src/jobs/loadTick.ts';
import { startWorker } from '../../server/src/jobs/worker.ts';
import { filing, GANGNAM, MAPO, testWorld } from '../support/world.ts';

async function scheduledWorld({ historyFrom = '2025-09', env = {} } = {}) {
  const world = await testWorld({ districts: [MAPO, GANGNAM], env });
  const coverage = { districts: world.districts, historyFrom };
  /** Returns the requests that the tick made. */
  async function tick(time, day = '2026-08-10') {
    world.setNow(`${day} ${time}`);
    await runLoadTick(world.context, coverage);
    return world.feed.requests.splice(0);
  }
  return { ...world, coverage, tick };
}

const failGangnam = ({ district, month }) =>
  district === GANGNAM && month === '2026-01'
    ? { status: 500, body: '' }
    : undefined;

test('reads twelve months at 05:00 and two at 06:30, once each', async () => {
  const { tick } = await scheduledWorld();
  const counts = [];
  for (const time of [
    '04:59',
    '05:00',
    '05:01',
    '06:29',
    '06:30',
    '06:31',
    '23:59',
  ]) {
    counts.push((await tick(time)).length);
  }
  expect(counts).toEqual([0, 24, 0, 0, 4, 0, 0]);
  expect(await tick('05:00', '2026-08-11')).toHaveLength(24);
});

test('after downtime across both loads, one load catches up', async () => {
  const { tick } = await scheduledWorld();
  expect(await tick('09:40')).toHaveLength(24);
  expect(await tick('09:41')).toHaveLength(0);
});

test('retries only the failed districts, ever more slowly, and reports 07:00 once', async () => {
  const { tick, feed, context, coverage, logs } = await scheduledWorld();
  const checkDeadline = createDeadlineCheck(context, coverage);
  const alarms = () =>
    logs.filter(line => line.msg === 'load unfinished at 07:00');
  feed.intercept = failGangnam;
  await tick('05:00');
  expect(await tick('05:01')).toEqual([]);
  expect(
    new Set((await tick('05:02')).map(({ district }) => district)),
  ).toEqual(new Set([GANGNAM]));
  expect(await tick('05:05')).toEqual([]);
  await tick('06:29');
  expect(await tick('06:30')).toHaveLength(4);
  await checkDeadline();
  expect(alarms()).toEqual([]);

  await tick('07:00');
  await checkDeadline();
  await checkDeadline();
  expect(alarms()).toMatchObject([
    { level: 'error', owed: [{ kind: 'full', districts: [GANGNAM] }] },
  ]);

  feed.intercept = undefined;
  expect((await tick('08:00')).map(({ month }) => month).sort()).toEqual([
    '2026-01',
    '2026-07',
    '2026-08',
  ]);
  expect(await tick('12:00')).toEqual([]);
});

test('retries of a month that fails everywhere leave quota for the 06:30 load', async () => {
  const { tick, feed } = await scheduledWorld({
    env: { MOLIT_DAILY_QUOTA: '50', MOLIT_QUOTA_RESERVE: '8' },
  });
  feed.intercept = ({ month }) =>
    month === '2026-01' ? { body: gatewayError('02') } : undefined;
  const counts = [];
  for (const time of ['05:00', '05:03', '05:08', '05:20', '06:29', '06:30']) {
    counts.push((await tick(time)).length);
  }
  expect(counts).toEqual([30, 8, 4, 0, 0, 4]);
});

test('a load that dies after its last district still gets its reports', async () => {
  const { tick, feed, sql, call } = await scheduledWorld();
  await tick('07:00', '2026-08-09');
  feed.add(filing());
  await sql('alter table reports add constraint fault check (false)');
  await tick('05:00');
  await sql('alter table reports drop constraint fault');
  expect(await tick('05:01')).toEqual([]);
  expect((await call('GET', '/reports')).body).toMatchObject({
    dealCount: 1,
    partial: false,
  });
  expect(await tick('06:30')).toHaveLength(4);
});

test('a spent quota ends the day', async () => {
  const { tick, feed } = await scheduledWorld();
  feed.intercept = () => ({ body: gatewayError('22') });
  await tick('05:00');
  feed.intercept = undefined;
  expect(await tick('23:00')).toEqual([]);
  expect(await tick('05:00', '2026-08-11')).toHaveLength(24);
});

test('backfills only after both loads, newest first, and leaves the reserve', async () => {
  const { tick, logs } = await scheduledWorld({
    historyFrom: '2020-01',
    env: { MOLIT_DAILY_QUOTA: '68', MOLIT_QUOTA_RESERVE: '10' },
  });
  expect(await tick('05:00')).toHaveLength(24);
  const months = (await tick('06:30')).slice(4).map(({ month }) => month);
  expect(months).toHaveLength(30);
  expect(
    months
      .slice(0, 24)
      .every(month => month >= '2024-09' && month <= '2025-08'),
  ).toBe(true);
  expect(logs.at(-1)).toMatchObject({ level: 'info', msg: 'backfill paused' });
  expect(await tick('12:00')).toEqual([]);
  expect(await tick('00:10', '2026-08-11')).toEqual([]);
  expect(await tick('07:00', '2026-08-11')).toHaveLength(58);
});

test("trusts the feed's own figure for the quota", async () => {
  const { tick, feed } = await scheduledWorld({ historyFrom: '2020-01' });
  let left = 1029;
  feed.intercept = (_address, body) => ({
    body,
    headers: { 'x-ratelimit-remaining': String(--left) },
  });
  expect(await tick('07:00')).toHaveLength(29);
});

test('two workers that start after 07:00 load once between them', async () => {
  const { context, coverage, logs, feed } = await scheduledWorld();
  const workers = await Promise.all([
    startWorker(context, coverage),
    startWorker(context, coverage),
  ]);
  await expect
    .poll(() => logs.map(({ msg }) => msg))
    .toContain('load finished');
  await Promise.all([
    runLoadTick(context, coverage),
    runLoadTick(context, coverage),
  ]);
  await Promise.all(workers.map(worker => worker.stop()));
  expect(feed.requests).toHaveLength(24);
});
