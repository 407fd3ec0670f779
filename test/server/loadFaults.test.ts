import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { SAMPLE_COMPLEXES } from '../../dev/sample/complexes.ts';
import { diceFor } from '../../dev/sample/dice.ts';
import { inventReleases } from '../../dev/sample/market.ts';
import { runLoadTick } from '../../server/src/jobs/loadTick.ts';
import { loadUnderLock } from '../../server/src/services/loads/load.ts';
import { runningLoadStart } from '../../server/src/services/loads/runningLoad.ts';
import { startScript } from '../support/command.ts';
import { filing, MAPO, startWorld, testWorld } from '../support/world.ts';

const complexes = SAMPLE_COMPLEXES.filter(({ district }) =>
  district.startsWith('11'),
);
const districts = [...new Set(complexes.map(({ district }) => district))];
const device = '7f1c2a34-5b6d-4e8f-9a0b-1c2d3e4f5a6b';

/** Yesterday is loaded, and the feed holds today's filings and cancellations. */
async function prepare(world) {
  const history = inventReleases('2026-08-09', 'faults', 10);
  world.feed.add(...history.map(release => release.filing));
  await world.loadQuickly();
  await world.call('POST', '/devices', {
    device,
    body: { id: device, platform: 'ios' },
  });
  for (const { complexId } of complexes.filter((_, index) => index % 2)) {
    await world.call('PUT', `/devices/${device}/favorites/${complexId}`, {
      device,
      body: {},
    });
  }
  for (const release of history)
    if (release.cancelledOn) world.feed.cancel(release.filing);
  world.feed.add(
    ...inventReleases('2026-08-10', 'faults', 2).map(release => release.filing),
  );
  world.setNow('2026-08-10 07:00');
  return world;
}

/** What users see, less the ids that depend on the order of loading. */
async function outcome(world) {
  await world.settle();
  const plain = value =>
    JSON.stringify(value, (key, each) =>
      ['id', 'dealId'].includes(key) ? undefined : each,
    );
  const reports = [];
  for (const region of ['00000', '11000', ...districts]) {
    reports.push(
      JSON.parse(
        plain((await world.call('GET', `/reports?region=${region}`)).body),
      ),
    );
  }
  const { alerts } = (
    await world.call('GET', `/devices/${device}/alerts`, { device })
  ).body;
  return { reports, inbox: alerts.map(plain).sort() };
}

let undisturbed;
beforeAll(async () => {
  const world = await prepare(await startWorld({ districts }));
  await world.loadQuickly();
  undisturbed = await outcome(world);
  await world.stop();
  expect(undisturbed.inbox.length).toBeGreaterThan(10);
  expect(undisturbed.reports[0].recordCount).toBeGreaterThan(0);
});

test.each(['a', 'b'])(
  'a load killed at random points ends as an undisturbed one (seed %s)',
  async seed => {
    const world = await prepare(await testWorld({ districts }));
    const dice = diceFor(seed);
    for (let kills = 0; kills < 3; kills += 1) {
      const { child, ended } = startScript(
        'test/support/loadProcess.ts',
        world.env,
        '2026-08-10',
        ...districts,
      );
      let requestsLeft = dice.between(30, 12 * districts.length);
      const delay = dice.between(0, 40);
      world.feed.intercept = async () => {
        if (--requestsLeft === 0)
          await sleep(delay).then(() => child.kill('SIGKILL'));
        return undefined;
      };
      expect((await ended).code).toBeNull();
    }
    await expect.poll(() => runningLoadStart(world.context.db.pool)).toBeNull();
    await runLoadTick(world.context, { districts, historyFrom: '2025-09' });
    expect(await outcome(world)).toEqual(undisturbed);
  },
);

test('dropped database connections fail the load, and the next one loses nothing', async () => {
  const world = await prepare(await testWorld({ districts }));
  let requestsLeft = 70;
  world.feed.intercept = async () => {
    if (--requestsLeft !== 0) return undefined;
    await world.sql(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
  };
  expect((await world.loadQuickly()).failed).toBe(true);
  expect((await world.loadQuickly()).failed).toBe(false);
  expect(await outcome(world)).toEqual(undisturbed);
});

/** A slow load reads a deal live; it is cancelled; a second load begins. */
async function isCancelledAfterRace(startLoad) {
  const world = await testWorld({ districts: [MAPO] });
  const deal = filing();
  world.feed.add(deal);
  let second;
  world.feed.intercept = async ({ month }) => {
    if (month !== '2026-07' || second) return undefined;
    world.feed.cancel(deal);
    let finished = false;
    second = startLoad(world).then(() => (finished = true));
    const waiters = `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
    while (!finished && (await world.sql(waiters)).length === 0)
      await sleep(10);
  };
  await startLoad(world);
  await second;
  return (await world.sql('select cancelled from deals'))[0].cancelled;
}

test('of two loads at once, the later reading stands', async () => {
  expect(await isCancelledAfterRace(world => world.loadQuickly())).toBe(true);
});

test('without the lock, the same race revives the cancelled deal', async () => {
  async function loadWithoutLock({ context }) {
    const connection = await context.db.pool.connect();
    await loadUnderLock(context, connection, { districts: [MAPO] }).finally(
      () => connection.release(true),
    );
  }
  expect(await isCancelledAfterRace(loadWithoutLock)).toBe(false);
});
