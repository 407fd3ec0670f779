import { DISTRICT_CODES } from '@jipkkachi/core';
import { describe, expect, test } from 'vitest';
import { gatewayError, STAND_IN_KEY } from '../../dev/feed/standInFeed.ts';
import { MAX_OPEN_REQUESTS } from '../../server/src/services/feed/feedConnection.ts';
import { filing, GANGNAM, MAPO, testWorld } from '../support/world.ts';

const resultCode = code =>
  `<response><header><resultCode>${code}</resultCode><resultMsg>x</resultMsg></header></response>`;
const isJuly = ({ district, month }) =>
  district === MAPO && month === '2026-07';

async function worldWithSales(options?) {
  const world = await testWorld({ districts: [MAPO], ...options });
  world.feed.add(...[1, 2, 3, 4, 5].map(floor => filing({ floor })));
  return world;
}

test('pages until totalCount, whatever the page size really is', async () => {
  const world = await worldWithSales();
  world.feed.pageLimit = 2;
  expect(await world.loadQuickly()).toMatchObject({
    rows: 5,
    monthsRead: 12,
    requests: 14,
  });
});

test('takes the encoded form of the key too', async () => {
  const world = await worldWithSales({
    env: { MOLIT_SERVICE_KEY: encodeURIComponent(STAND_IN_KEY) },
  });
  expect((await world.loadQuickly()).rows).toBe(5);
});

test('"no data" is an empty month', async () => {
  const world = await worldWithSales();
  world.feed.intercept = () => ({ body: resultCode('03') });
  expect(await world.loadQuickly()).toMatchObject({
    failed: false,
    monthsRead: 12,
    rows: 0,
  });
});

test.each([
  ['a per-second limit under HTTP 200', () => ({ body: gatewayError('23') })],
  ['a result code', () => ({ body: resultCode('02') })],
  [
    'a plain rate limit',
    () => ({ status: 429, body: 'API rate limit exceeded' }),
  ],
  [
    'a gateway fault',
    () => ({ status: 502, body: 'Error forwarding request to backend server' }),
  ],
  [
    'HTML that echoes the key',
    () => ({
      body: `<html><body>${encodeURIComponent(STAND_IN_KEY)}</body></html>`,
    }),
  ],
  ['an empty body', () => ({ body: '' })],
  [
    'a page cut after a row',
    page => ({ body: page.subarray(0, page.indexOf('</item>') + 7) }),
  ],
  [
    'a page that lacks a row',
    page => ({ body: page.toString().replace(/<item>.*?<\/item>/, '') }),
  ],
  ['a hang', () => new Promise(() => undefined), { MOLIT_TIMEOUT_MS: '1500' }],
])(
  '%s is retried three times, and then fails its month alone',
  async (_name, fault, env = {}) => {
    const world = await worldWithSales({ env });
    let faultsLeft = 4;
    world.feed.intercept = (address, page) =>
      isJuly(address) && address.pageNo === 1 && faultsLeft-- > 0
        ? fault(page)
        : undefined;

    expect(await world.loadQuickly()).toMatchObject({
      monthsRead: 11,
      rows: 0,
    });
    expect(world.logs.at(-1)).toMatchObject({
      msg: 'load failed',
      failedDistricts: [MAPO],
    });
    expect(JSON.stringify(world.logs)).not.toMatch(/stand.{1,3}in.{1,3}key/);

    faultsLeft = 3;
    expect(await world.loadQuickly()).toMatchObject({ failed: false, rows: 5 });
  },
);

test('a month that changes between pages is read again from its start', async () => {
  const world = await testWorld({ districts: [MAPO] });
  const rows = [1, 2, 3, 4, 5].map(floor => filing({ floor }));
  world.feed.add(...rows);
  world.feed.pageLimit = 2;
  world.feed.intercept = address =>
    void (isJuly(address) && world.feed.remove(rows[0]));
  await world.loadQuickly();
  const stored = await world.sql('select floor from deals order by 1');
  expect(stored.map(({ floor }) => floor)).toEqual([2, 3, 4, 5]);
});

test.each([
  [{ body: gatewayError('22') }, /daily quota/],
  [{ status: 429, body: 'API token quota exceeded' }, /daily quota/],
  [{ status: 500, body: gatewayError('31') }, /expired/],
  [{ body: resultCode('20') }, /not approved/],
  [{ status: 401, body: 'Unauthorized' }, /key was refused/],
])(
  '%j stops all requests, and what was read is published',
  async (reply, cause) => {
    const world = await worldWithSales({
      districts: DISTRICT_CODES.filter(code => code.slice(2) >= '440'),
    });
    world.feed.intercept = ({ district }) =>
      district === MAPO ? undefined : reply;
    await world.loadQuickly();
    expect(world.feed.requests.length).toBeLessThanOrEqual(
      12 + MAX_OPEN_REQUESTS,
    );
    expect(await world.sql('select from deals')).toHaveLength(5);
    expect(world.logs.at(-1).causes).toEqual([expect.stringMatching(cause)]);
  },
);

test('an outage ends the load long before the quota', async () => {
  const world = await testWorld({ districts: DISTRICT_CODES });
  world.feed.intercept = () => ({ status: 503, body: '' });
  expect((await world.loadQuickly()).stoppedBy.fault).toBe('outage');
  expect(world.feed.requests.length).toBeLessThan(800);
});

test('an unreachable feed is named, without its URL', async () => {
  const world = await testWorld({ districts: [GANGNAM] });
  world.feed.stop();
  expect([...(await world.loadQuickly()).causes]).toEqual([
    'The feed cannot be reached (ECONNREFUSED)',
  ]);
});

describe('unreadable rows', () => {
  test('are logged, counted and skipped', async () => {
    const world = await worldWithSales();
    const faults = [
      { dealAmount: '12억' },
      { dealAmount: '0' },
      { excluUseAr: '' },
      { dealDay: '32' },
      { dealMonth: '6' },
      { floor: '옥탑' },
      { aptSeq: '' },
    ];
    world.feed.add(...faults.map(tags => filing({ tags })));
    world.feed.add(
      filing({ dealDate: '2026-02-01' }),
      filing({ dealDate: '2026-02-30' }),
    );
    expect(await world.loadQuickly()).toMatchObject({
      failed: false,
      rows: 6,
      skippedRows: 8,
    });
    expect(world.logs).toContainEqual(
      expect.objectContaining({ msg: 'unreadable rows skipped', count: 7 }),
    );
  });

  test("fail the month if they are all it has, as the sister service's are", async () => {
    const world = await worldWithSales();
    world.feed.intercept = (_address, page) => ({
      body: page.toString().replaceAll(/<aptSeq>.*?<\/aptSeq>/g, ''),
    });
    expect([...(await world.loadQuickly()).causes]).toEqual([
      expect.stringMatching(/aptSeq.*RTMSDataSvcAptTradeDev/),
    ]);
  });
});
