import { EventEmitter, once } from 'node:events';
import fc from 'fast-check';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  deliverPushes,
  startDelivery,
} from '../../../server/src/services/alerts/delivery.ts';
import { startScript } from '../../support/command.ts';
import { deals, idsOf, RECORD, times, useStage } from './stage.ts';

const stage = useStage();

const repeats = () =>
  stage.relay.messages.length - new Set(idsOf(stage.relay.messages)).size;

/** A context whose transactions put every statement through `send`. */
function intercepted(send) {
  const { db } = stage.context;
  const transaction = work =>
    db.transaction(connection =>
      work({ query: (text, values) => send(connection, text, values) }),
    );
  return { ...stage.context, db: { ...db, transaction } };
}

function start(context = stage.context) {
  const delivery = startDelivery(context);
  onTestFinished(delivery.stop);
  return delivery;
}

describe('two senders at once', () => {
  /** The second runs its whole pass between the first's reading and writing. */
  async function race(rewrite) {
    await stage.phone();
    await stage.file(...deals(20));
    let rival;
    await deliverPushes(
      intercepted(async (connection, text, values) => {
        if (text.startsWith('update alerts')) {
          await (rival ??= stage.file(RECORD).then(() => stage.deliver()));
        }
        return connection.query(rewrite(text), values);
      }),
    );
    const own = stage.relay.messages.filter(({ data }) => data.alertId);
    return { repeats: repeats(), alertPushes: new Set(idsOf(own)).size };
  }

  it('neither double a push nor pass the cap', async () => {
    expect(await race(text => text)).toEqual({ repeats: 0, alertPushes: 20 });
    expect(stage.relay.messages).toHaveLength(21);
  });

  it('would do both without the lock', async () => {
    const unlocked = text => text.replace('for no key update skip locked', '');
    expect(await race(unlocked)).toEqual({ repeats: 19, alertPushes: 21 });
  });

  it('share several batches between them', async () => {
    await stage.crowd(150);
    await stage.file(...deals(23));
    await stage.publishReports();
    await Promise.all(times(2, () => stage.deliver()));
    await stage.deliver();
    expect(stage.relay.messages).toHaveLength(150 * 22);
    expect(repeats()).toBe(0);
  });
});

describe('a sender that is killed and restarted', () => {
  async function setScene() {
    await stage.clear();
    await stage.crowd(6);
    await stage.file(RECORD, ...deals(22));
    await stage.publishReports();
  }

  /** A repeat under the same id replaces the first, as on a phone. */
  async function outcome() {
    const shown = new Map(stage.relay.messages.map(m => [m.id, m]));
    return {
      lockScreens: [...shown.values()]
        .map(({ token, title, body, silent }) => [token, title, body, silent])
        .sort(),
      inboxes: await stage.sql(
        `select device_id, floor, kind, status, placed_count, summarized_count
         from alerts join deals d on d.id = deal_id
         join devices v on v.id = device_id order by 1, 2`,
      ),
    };
  }

  async function killAt(statement) {
    const { child, ended } = startScript(
      'test/server/alerts/doomedSender.ts',
      stage.world.env,
      stage.now().toISOString(),
      String(statement),
    );
    const { output } = await ended;
    expect(child.signalCode, output).toBe('SIGKILL');
    // Waits for PostgreSQL to notice, and free the dead sender's locks.
    await stage.sql('select from devices order by id for update');
  }

  it('ends as an undisturbed one does', { timeout: 180_000 }, async () => {
    await setScene();
    const { calls } = vi.spyOn(pg.Client.prototype, 'query').mock;
    let afterPosting;
    stage.relay.onCall = () => (afterPosting = calls.length + 1);
    await stage.deliver();
    const recorded =
      1 + calls.findIndex(([sql], i) => i >= afterPosting && sql === 'commit');
    const undisturbed = await outcome();
    expect(undisturbed.lockScreens).toHaveLength(6 * 22);

    const points = times(recorded, n => n + 1);
    const [random] = fc.sample(
      fc.subarray(points, { minLength: 6, maxLength: 6 }),
      { seed: 812, numRuns: 1, unbiased: true },
    );
    for (const point of new Set([afterPosting, ...random])) {
      await setScene();
      await killAt(point);
      stage.wait(1);
      await stage.deliver();
      expect(await outcome(), `statement ${point}`).toEqual(undisturbed);
      if (point === afterPosting) expect(repeats()).toBe(6 * 22);
    }
  });
});

describe('a running sender', () => {
  it('releases what was held, after being down as quiet hours ended', async () => {
    const phone = await stage.phone({ quietStart: '22:00', quietEnd: '07:00' });
    stage.at('08-13 05:00');
    const first = start();
    await stage.file({});
    await stage.publishReports();
    await expect.poll(phone.statuses).toEqual(['held']);
    await first.stop();
    stage.at('08-13 09:40');
    start();
    await expect.poll(phone.statuses).toEqual(['sent']);
    expect(stage.relay.messages).toMatchObject([
      { data: { kind: 'newDeal' } },
      { data: { kind: 'morning' } },
    ]);
  });

  it('finishes the batch under way before it stops', async () => {
    const phone = await stage.phone();
    await stage.file({});
    const relay = new EventEmitter();
    stage.relay.onCall = () => relay.emit('call');
    const delivery = start();
    await once(relay, 'call');
    await delivery.stop();
    expect(await phone.statuses()).toEqual(['sent']);
  });

  it('outlives its database connections', async () => {
    const phone = await stage.phone();
    await stage.file({});
    let dropped;
    start(
      intercepted(async (connection, text, values) => {
        if (stage.relay.messages.length > 0 && !dropped) {
          dropped = true;
          await connection.query(
            `select pg_terminate_backend(pid) from pg_stat_activity
             where datname = current_database()
               and backend_type = 'client backend'
             order by pid = pg_backend_pid()`,
          );
        }
        return connection.query(text, values);
      }),
    );
    await expect
      .poll(() => stage.logged('delivery interrupted'))
      .not.toEqual([]);
    stage.wait(1);
    await expect.poll(phone.statuses).toEqual(['sent']);
    expect(repeats()).toBe(1);
  });
});

describe('the log', () => {
  it('holds no device id, push address or IP address', async () => {
    const phone = await stage.phone();
    await stage.file({});
    for (const fault of [
      (_, response) => response.send(`${phone.token} is no good`),
      (request, response) => response.status(500).json(request.body),
      request => request.socket.destroy(),
    ]) {
      stage.relay.onCall = fault;
      await stage.deliver();
      stage.wait(10);
    }

    // The worst that a database error could quote.
    await stage.sql(
      `create function blurt() returns trigger language plpgsql as $$ begin
         raise 'device % from 203.0.113.7', old.id using detail = old::text;
       end $$;
       create trigger blurt before update or delete on devices
         for each row execute function blurt()`,
    );
    onTestFinished(
      async () => void (await stage.sql('drop function blurt cascade')),
    );
    await phone.call('patch', '', { pushToken: 'address-new' }).expect(503);
    await phone.call('delete', '').expect(503);
    await stage.file({});
    start();
    await expect
      .poll(() => stage.logged('delivery interrupted'))
      .not.toEqual([]);

    expect(stage.logged('push relay failed')).toHaveLength(3);
    expect(stage.logged('request failed')).toHaveLength(2);
    expect(JSON.stringify(stage.world.logs)).not.toMatch(
      new RegExp(`${phone.id}|address-|\\d+(\\.\\d+){3}`),
    );
  });
});
