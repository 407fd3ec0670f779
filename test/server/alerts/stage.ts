import { randomUUID } from 'node:crypto';
import {
  alertPageSchema,
  DEVICE_ID_HEADER,
  duePushesSchema,
  favoriteListSchema,
  kstDay,
  kstTime,
  sizeBandOf,
} from '@jipkkachi/core';
import request from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, expect, vi } from 'vitest';
import { startRelay, type Relay } from '../../../dev/relay/startRelay.ts';
import { raiseDataVersion } from '../../../server/src/db/dataVersion.ts';
import { createAlerts } from '../../../server/src/services/alerts/createAlerts.ts';
import { deliverPushes } from '../../../server/src/services/alerts/delivery.ts';
import { MAPO, startWorld, type World } from '../../support/world.ts';

export const complexId = n => `${MAPO}-${n}`;
export const HOME = complexId(0);
export const RECORD = { price: 126_000 };
export const WAYS = [
  ['relay', {}],
  ['collection', { pushToken: null }],
] as const;

export const times = (length, make) =>
  Array.from({ length }, (_, n) => make(n));
export const deals = count => times(count, () => ({}));
export const idsOf = messages => messages.map(({ id }) => id);
export const kindsOf = messages => messages.map(({ data }) => data.kind);

/**
 * One server and relay for a test file, emptied before each test. Deals are
 * written directly, so that a test says exactly what they are.
 */
export function useStage() {
  let world: World;
  let relay: Relay;
  let serial = 0;

  const publish = (text, values?) =>
    world.context.db.transaction(async connection => {
      await connection.query(text, values);
      await raiseDataVersion(connection);
    });

  function phoneOf(id, token) {
    let seen = 0;
    const call = (method, path, body?) =>
      stage.call(id, method, `/${id}${path}`, body);
    const read = async (path, schema) =>
      schema.parse((await call('get', path).expect(200)).body);
    const phone = {
      id,
      token,
      call,
      change: changes => call('patch', '', changes).expect(200),
      follow: (complex, options?) =>
        call('put', `/favorites/${complex}`, options),
      favorites: async () =>
        (await read('/favorites', favoriteListSchema)).favorites,
      inbox: async () => (await read('/alerts', alertPageSchema)).alerts,
      statuses: async () => (await phone.inbox()).map(({ status }) => status),
      collect: async () => (await read('/pushes', duePushesSchema)).messages,
      acknowledge: messages =>
        call('post', '/pushes/ack', {
          receipts: messages.map(({ receipt }) => receipt),
        }).expect(204),
      /** Runs a sender, and gives what newly arrived, whichever way. */
      async receive() {
        await stage.deliver();
        const collected = await phone.collect();
        await phone.acknowledge(collected);
        const relayed = relay.messages.slice(seen);
        seen = relay.messages.length;
        return [...collected, ...relayed.filter(m => m.token === token)];
      },
    };
    return phone;
  }

  const stage = {
    get world() {
      return world;
    },
    get context() {
      return world.context;
    },
    get relay() {
      return relay;
    },
    sql: (text, values?) => world.sql(text, values),
    logged: message => world.logs.filter(({ msg }) => msg === message),
    now: () => world.context.clock(),
    at: (dayAndTime, year = 2026) => world.setNow(`${year}-${dayAndTime}`),
    wait(minutes) {
      const then = new Date(stage.now().getTime() + minutes * 60_000);
      world.setNow(`${kstDay(then)} ${kstTime(then)}`);
    },

    call: (deviceId, method, path, body?) =>
      new request.Test(world.url, method, `/devices${path}`)
        .set(deviceId ? { [DEVICE_ID_HEADER]: deviceId } : {})
        .send(body),

    async phone(settings = {}, favorites = [HOME]) {
      const phone = phoneOf(randomUUID(), `address-${++serial}`);
      const { id, token: pushToken } = phone;
      await stage.call(id, 'post', '', { id, platform: 'ios', pushToken });
      await phone.change({ language: 'en', ...settings });
      for (const complex of favorites) await phone.follow(complex).expect(200);
      return phone;
    },

    /** Devices with push addresses that follow `HOME`. */
    crowd: count =>
      world.sql(
        `with made as (
           insert into devices (id, created_at, last_seen_at, platform, push_token)
           select md5(n::text)::uuid, $2, $2, 'android', 'crowd-' || n
           from generate_series(1, $1) n returning id)
         insert into favorites select id, $3, $2 from made`,
        [count, stage.now(), HOME],
      ),

    /** Publishes news deals with their alerts, and gives their ids. */
    async fileIn(connection, ...filings) {
      const ids = [];
      for (const { complex = HOME, area = 84.97, ...prices } of filings) {
        const { price = 118_000, peak = 120_000 } = prices;
        const { rows } = await connection.query(
          `insert into deals (complex_id, price_manwon, prev_peak_manwon,
             is_record, area_m2, size_band, filed_on, deal_date, floor,
             region_code, live_rows, is_news, direct, cancelled)
           values ($1, $2, $3, $2::int > $3::int, $4, $5, $6, '2026-07-30',
             (select count(*) + 1 from deals), '${MAPO}', 1, true, false, false)
           returning id`,
          [complex, price, peak, area, sizeBandOf(area), kstDay(stage.now())],
        );
        ids.push(rows[0].id);
      }
      await createAlerts(connection, ids, stage.now());
      return ids.map(String);
    },
    file: (...filings) =>
      world.context.db.transaction(load => stage.fileIn(load, ...filings)),
    amend: (dealId, assignments) =>
      publish(`update deals set ${assignments} where id = $1`, [dealId]),
    publishReports: () =>
      publish(
        `insert into reports (region_code, date, temperature, temperature_inputs)
         select unnest(array['00000', '11000', '${MAPO}']), $1, 64, $2`,
        [kstDay(stage.now()), { weekDeals: 100, baselineWeeks: 4 }],
      ),

    deliver: (settings = {}) =>
      deliverPushes({
        ...world.context,
        config: { ...world.context.config, ...settings },
      }),

    untilBlocked: () =>
      expect
        .poll(() =>
          world.sql(
            `select from pg_stat_activity
             where datname = current_database() and wait_event_type = 'Lock'`,
          ),
        )
        .toHaveLength(1),

    async clear() {
      await publish(
        `delete from devices; delete from deals; delete from reports;
         delete from complexes; delete from district_histories;
         insert into complexes (id, name, region_code, dong_name)
         select '${MAPO}-' || n, '한빛 ' || n || '단지', '${MAPO}', '염리동'
         from generate_series(0, 69) n;
         insert into district_histories values ('${MAPO}', '2025-09', false)`,
      );
      stage.at('08-12 10:00');
      world.logs.length = relay.messages.length = 0;
      relay.answer = () => 'accepted';
      relay.onCall = undefined;
    },
  };

  beforeAll(async () => {
    relay = await startRelay();
    world = await startWorld({ env: { PUSH_RELAY_URL: relay.url } });
  });
  beforeEach(stage.clear);
  afterEach(() => vi.restoreAllMocks());
  afterAll(() => Promise.all([relay.stop(), world.stop()]));
  return stage;
}
