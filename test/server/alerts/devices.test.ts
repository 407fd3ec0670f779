import { randomUUID } from 'node:crypto';
import { deviceSchema } from '@jipkkachi/core';
import { describe, expect, it } from 'vitest';
import { HOME, useStage } from './stage.ts';

const stage = useStage();

const register = (id, pushToken?) =>
  stage.call(id, 'post', '', { id, platform: 'android', pushToken });

const CALLS = [
  ['patch', '', {}],
  ['get', '/favorites'],
  ['put', `/favorites/${HOME}`, {}],
  ['delete', `/favorites/${HOME}`],
  ['get', '/alerts'],
  ['post', '/alerts/read'],
  ['post', '/alerts/01a2f23e-449e-7000-8000-000000000001/read'],
  ['get', '/pushes'],
  ['post', '/pushes/ack', { receipts: [] }],
];

describe('registering', () => {
  it('starts with every switch on and no quiet hours', async () => {
    const id = randomUUID();
    const { body } = await register(id, 'address').expect(201);
    expect(deviceSchema.strict().parse(body)).toEqual({
      id,
      platform: 'android',
      pushToken: 'address',
      createdAt: stage.now().toISOString(),
      lastSeenAt: stage.now().toISOString(),
      quietStart: null,
      quietEnd: null,
      notifyNewDeal: true,
      notifyRecord: true,
      morningReport: true,
      language: 'ko',
      reportRegionCode: '00000',
    });
  });

  it('takes the settings of a phone that names a retired district', async () => {
    const { id } = await stage.phone();
    const changes = { reportRegionCode: '41590', notifyRecord: false };
    const { body } = await stage
      .call(id, 'patch', `/${id}`, changes)
      .expect(200);
    expect(body).toMatchObject({
      reportRegionCode: '00000',
      notifyRecord: false,
    });
  });

  it('keeps settings, favorites and the address when repeated', async () => {
    const phone = await stage.phone({ notifyRecord: false });
    for (const noAddress of [null, undefined]) {
      const { body } = await register(phone.id, noAddress).expect(200);
      expect(body).toMatchObject({
        pushToken: phone.token,
        notifyRecord: false,
        language: 'en',
      });
    }
    expect((await register(phone.id, 'newer')).body.pushToken).toBe('newer');
    expect(await phone.favorites()).toHaveLength(1);
  });

  it('makes one device of simultaneous requests, in either case', async () => {
    const id = randomUUID();
    const replies = await Promise.all(
      [id, id, id.toUpperCase(), id].map(spelling => register(spelling)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 201,
    ]);
  });

  it('notes when the app was last opened', async () => {
    const phone = await stage.phone();
    stage.wait(90);
    await phone.favorites();
    expect(await stage.sql('select last_seen_at from devices')).toEqual([
      { last_seen_at: stage.now() },
    ]);
  });
});

describe('the id as the credential', () => {
  it.each([...CALLS, ['delete', '']])(
    'guards %s /devices/:id%s',
    async (...[method, path, body]) => {
      const phone = await stage.phone();
      const as = id => stage.call(id, method, `/${phone.id}${path}`, body);
      await as(null).expect(401);
      await as(randomUUID()).expect(403);
      expect(await phone.favorites()).toHaveLength(1);
    },
  );

  it('guards registration', async () => {
    const body = { id: randomUUID(), platform: 'ios' };
    await stage.call(null, 'post', '', body).expect(401);
    await stage.call(randomUUID(), 'post', '', body).expect(403);
    expect(await stage.sql('select from devices')).toEqual([]);
  });

  it.each(CALLS)(
    'tells a forgotten device so on %s /devices/:id%s',
    async (...[method, path, body]) => {
      const id = randomUUID();
      const reply = await stage.call(id, method, `/${id}${path}`, body);
      expect([reply.status, reply.body.code]).toEqual([404, 'unknownDevice']);
      expect(reply.headers['cache-control']).toBe('no-store');
    },
  );
});

describe('a bad request', () => {
  it.each([
    ['broken JSON', 'patch', '', '{"language":', 400],
    ['a list for a body', 'patch', '', [], 400],
    ['deep nesting', 'patch', '', '['.repeat(5000) + ']'.repeat(5000), 400],
    ['a huge body', 'patch', '', { pushToken: 'x'.repeat(20_000) }, 413],
    ['a long address', 'patch', '', { pushToken: 'x'.repeat(1025) }, 400],
    ['a NUL in the address', 'patch', '', { pushToken: 'a\0b' }, 400],
    ['an impossible time', 'patch', '', { quietStart: '24:00' }, 400],
    ['a switch as text', 'patch', '', { notifyRecord: 'no' }, 400],
    ['an unknown region', 'patch', '', { reportRegionCode: '99999' }, 400],
    ['no size band', 'put', `/favorites/${HOME}`, { sizeBands: [] }, 400],
    ['a form', 'put', `/favorites/${HOME}`, 'alertsOn=false', 400],
    ['a NUL in the path', 'put', '/favorites/a%00b', {}, 400],
    ['a broken escape', 'delete', '/favorites/%E0%A4%A', undefined, 400],
    ['an unknown complex', 'put', "/favorites/$1';--", {}, 404],
    ['a made-up cursor', 'get', '/alerts?cursor=1', undefined, 400],
    ['two cursors', 'get', '/alerts?cursor=a&cursor=b', undefined, 400],
    ['a made-up alert id', 'post', '/alerts/7/read', undefined, 400],
    [
      'too many receipts',
      'post',
      '/pushes/ack',
      { receipts: Array(101).fill('a') },
      400,
    ],
  ])('with %s is refused in words', async (_, method, path, body, status) => {
    const phone = await stage.phone();
    const stored = () => stage.sql('select * from devices, favorites');
    const before = await stored();
    const reply = await phone.call(method, path, body).expect(status);
    expect(reply.body.message).toMatch(/^.{5,150}$/);
    expect(await stored()).toEqual(before);
  });

  it('with an id that is no UUID is refused', async () => {
    await register('me').expect(400);
    await stage.call('me', 'get', '/me/pushes').expect(400);
  });
});

describe('a reset', () => {
  const rowsOf = ({ id }) =>
    stage.sql(
      `select from devices where id = $1
       union all select from favorites where device_id = $1
       union all select from alerts where device_id = $1
       union all select from pushes where device_id = $1`,
      [id],
    );

  it('leaves no row, spares other devices, and can be repeated', async () => {
    const [phone, other] = [await stage.phone(), await stage.phone()];
    await stage.file({});
    await phone.call('delete', '').expect(204);
    await phone.call('delete', '').expect(204);
    expect(await rowsOf(phone)).toHaveLength(0);
    expect(await rowsOf(other)).toHaveLength(4);
  });

  it('also removes the alerts that a load is just publishing', async () => {
    const phone = await stage.phone();
    let reset;
    await stage.context.db.transaction(async load => {
      await stage.fileIn(load, {});
      reset = Promise.resolve(phone.call('delete', '').expect(204));
      await stage.untilBlocked();
    });
    await reset;
    expect(await rowsOf(phone)).toHaveLength(0);
  });

  it('does not fail a load that it overtakes', async () => {
    const [phone, other] = [await stage.phone(), await stage.phone()];
    let load;
    await stage.context.db.transaction(async reset => {
      await reset.query('delete from devices where id = $1', [phone.id]);
      load = stage.file({});
      await stage.untilBlocked();
    });
    await load;
    expect(await rowsOf(phone)).toHaveLength(0);
    expect(await other.inbox()).toHaveLength(1);
  });

  it('does not fail a sender whose push is with the relay', async () => {
    const phone = await stage.phone();
    await stage.file({});
    stage.relay.onCall = () => phone.call('delete', '');
    expect(await stage.deliver()).toMatchObject({ sent: 1 });
    expect(await rowsOf(phone)).toHaveLength(0);
  });
});
