import { once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import { deals, idsOf, RECORD, times, useStage } from './stage.ts';

const stage = useStage();

const unavailable = (_request, response) => response.sendStatus(503);

/** Every call's messages from now on, taken or not. */
function watchCalls(fault?) {
  const calls = [];
  stage.relay.onCall = (request, response) => {
    calls.push(request.body.messages);
    return fault?.(request, response);
  };
  return calls;
}

describe('a call to the relay', () => {
  it('carries the bearer token, and never the device id', async () => {
    const phone = await stage.phone();
    await stage.file(...deals(21));
    let authorization;
    stage.relay.onCall = request => ({ authorization } = request.headers);
    await stage.deliver({ PUSH_RELAY_TOKEN: 'secret' });
    expect(authorization).toBe('Bearer secret');
    expect(stage.relay.messages).toMatchObject(
      times(21, () => ({ token: phone.token, platform: 'ios' })),
    );
    expect(JSON.stringify(stage.relay.messages)).not.toContain(phone.id);
  });

  it("holds up to 100 messages, and all of a device's", async () => {
    await stage.crowd(70);
    await stage.file(...deals(3));
    const calls = watchCalls();
    await stage.deliver();
    expect(calls.map(({ length }) => length).sort()).toEqual([12, 99, 99]);
  });

  it('keeps the longest message under 4,096 bytes', async () => {
    await stage.phone({ pushToken: '"'.repeat(1024), language: 'ko' });
    await stage.sql(`update complexes set name = repeat('🏢', 2000)`);
    await stage.file(RECORD);
    await stage.deliver();
    const [message] = stage.relay.messages;
    expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThan(4096);
  });
});

describe('an invalid address', () => {
  it('is cleared, and its alerts stay to be read or collected', async () => {
    const phone = await stage.phone();
    stage.relay.answer = () => 'invalid';
    const calls = watchCalls();
    await stage.file({});
    expect(await stage.deliver()).toMatchObject({ invalidAddresses: 1 });
    expect((await phone.change({})).body.pushToken).toBeNull();
    await stage.file({});
    await stage.deliver();
    expect(calls).toHaveLength(1);
    expect(await phone.inbox()).toHaveLength(2);
    expect(await phone.collect()).toHaveLength(2);
  });

  it('does not take a newer one with it', async () => {
    const phone = await stage.phone();
    stage.relay.onCall = () => phone.change({ pushToken: 'newer' });
    stage.relay.answer = m => (m.token === 'newer' ? 'accepted' : 'invalid');
    await stage.file({});
    await stage.deliver();
    expect(stage.relay.messages).toMatchObject([{ token: 'newer' }]);
  });
});

describe('a failing relay', () => {
  const answering = status => (request, response) =>
    response.json({
      results: request.body.messages.map(({ id }) => ({ id, status })),
    });

  it.each([
    ['"retry"', answering('retry')],
    ['an unknown status', answering('later')],
    ['a missing result', (_, response) => response.json({ results: [] })],
    ['a 503', unavailable],
    ['a 401', (_, response) => response.sendStatus(401)],
    ['a redirect', (_, response) => response.redirect(307, '/')],
    ['HTML', (_, response) => response.send('<html>')],
    ['a dropped connection', request => request.socket.destroy()],
  ])('is tried again after %s, with the same id', async (_, fault) => {
    const phone = await stage.phone();
    await stage.file({});
    const calls = watchCalls(fault);
    expect(await stage.deliver()).toMatchObject({ sent: 0, retrying: 1 });
    await phone.change({ quietStart: '01:00', quietEnd: '02:00' });
    await stage.deliver();
    expect(calls).toHaveLength(1);

    watchCalls();
    stage.wait(1);
    expect(await phone.receive()).toEqual(calls[0]);
    expect(await phone.statuses()).toEqual(['sent']);
  });

  it('is not waited for when it hangs', async () => {
    await stage.phone();
    await stage.file({});
    vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.timeout(300));
    watchCalls((_, response) => once(response, 'close'));
    expect(await stage.deliver()).toMatchObject({ retrying: 1 });
    expect(stage.logged('push relay failed')).toMatchObject([
      { reasons: ['TimeoutError'] },
    ]);
  });

  it('loses nothing by being down for an hour', async () => {
    const phone = await stage.phone();
    stage.at('08-13 06:30');
    await stage.file(...deals(22));
    await stage.publishReports();
    const calls = watchCalls(unavailable);
    for (let minute = 0; minute < 60; minute++) {
      if (minute === 20) await stage.file({});
      await stage.deliver();
      stage.wait(1);
    }
    const tried = idsOf(calls.flat());
    // At minutes 0, 1, 3, 7, 15, 25, 35, 45 and 55.
    expect(tried.filter(id => id === tried[0])).toHaveLength(9);

    watchCalls();
    stage.wait(10);
    const messages = await phone.receive();
    expect(messages).toHaveLength(22);
    expect(new Set(idsOf(messages))).toEqual(new Set(tried));
    expect(messages.slice(20)).toMatchObject([
      { title: '3 more deals in your favorites', silent: false },
      { data: { kind: 'morning' } },
    ]);
    expect(await phone.statuses()).toEqual(times(23, () => 'sent'));
  });

  it('is given up on after 20 attempts', async () => {
    const phone = await stage.phone();
    await stage.file({});
    const calls = watchCalls(unavailable);
    for (let pass = 0; pass < 23; pass++) {
      await stage.deliver();
      stage.wait(10);
    }
    expect(calls).toHaveLength(20);
    expect(await phone.statuses()).toEqual(['failed']);
    expect(stage.logged('pushes given up')).toMatchObject([{ failed: 1 }]);
  });

  it('has each retry decided afresh', async () => {
    const phone = await stage.phone({ quietStart: '22:00', quietEnd: '07:00' });
    stage.at('08-12 21:59');
    const [dealId, cancelled] = await stage.file(RECORD, {});
    watchCalls(unavailable);
    await stage.deliver();
    watchCalls();
    await stage.amend(cancelled, 'cancelled = true');
    await phone.change({ language: 'ko', notifyRecord: false });
    stage.wait(1);
    expect(await phone.receive()).toEqual([]);
    expect(await phone.statuses()).toEqual(['failed', 'held']);
    stage.at('08-13 07:00');
    expect(await phone.receive()).toMatchObject([
      { title: expect.stringMatching(/^새 거래/), data: { dealId } },
    ]);
  });
});

describe('with no relay', () => {
  it('pushes wait for one, and the log says so', async () => {
    const phone = await stage.phone();
    await stage.file({});
    for (let pass = 0; pass < 23; pass++) {
      await stage.deliver({ PUSH_RELAY_URL: undefined });
      stage.wait(30);
    }
    expect(stage.logged('pushes need PUSH_RELAY_URL')[0].stranded).toBe(1);
    expect(await phone.receive()).toHaveLength(1);
  });
});
