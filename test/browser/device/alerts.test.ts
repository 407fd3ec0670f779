import { expect, test } from 'vitest';
import { openPush, openPushAtLaunch } from '../../support/pushHelper.ts';
import { COMPLEX_ID, NAME, openScene, sale } from './scene.ts';

const READ = 'select read from alerts';
const favoriteRow = (app, price) =>
  app.button(new RegExp(`^${NAME}.*${price}`));

test('acceptance 4: 126,000 over a peak of 120,000 is a record at +5.0%, with one push', async () => {
  const { app, file, follow, pushes, relay, deliver } = await openScene();
  await follow();
  await file(sale(126_000));

  expect(await pushes.innerText()).toMatch(
    /^Record high 12억 6,000만.*▲ 6,000만 · 5\.0%/s,
  );
  expect(await favoriteRow(app, '12억 6,000만').innerText()).toMatch(
    /Record.*▲ 5\.0%/s,
  );
  await deliver();
  expect(relay.messages.map(({ data }) => data.kind)).toEqual(['record']);
});

test('acceptance 5: 118,000 brings a new-deal push and no record badge', async () => {
  const { app, file, follow, pushes, relay } = await openScene();
  await follow();
  await file(sale(118_000));

  expect(await pushes.innerText()).toMatch(/^New deal 11억 8,000만/);
  expect(await favoriteRow(app, '11억 8,000만').innerText()).not.toContain(
    'Record',
  );
  expect(relay.messages.map(({ data }) => data.kind)).toEqual(['newDeal']);
});

test('acceptance 6: with quiet hours 22:00–07:00, an alert at 23:00 is held until 07:00', async () => {
  const { app, deliver, file, follow, pushes, relay, rows, toggle, world } =
    await openScene();
  await follow();
  await app.openTab('Settings');
  await toggle('Quiet hours').click();
  await app.button('Quiet hours start 22:00').waitFor();
  await app.button('Quiet hours end 07:00').waitFor();

  world.setNow('2026-08-09 23:00');
  await file(sale(126_000));
  world.setNow('2026-08-10 06:59');
  await deliver();
  await rows('select status from alerts').toEqual([{ status: 'held' }]);
  expect(relay.messages).toEqual([]);

  world.setNow('2026-08-10 07:00');
  await deliver();
  expect(await pushes.innerText()).toContain('Record high');
  await rows('select status, sent_at from alerts').toEqual([
    { status: 'sent', sent_at: world.context.clock() },
  ]);
});

test('acceptance 12: tapping a push opens Complex detail on its deal, and the alert reads as read', async () => {
  const { app, file, follow, pushes, rows } = await openScene();
  await follow();
  await file(sale(126_000));
  await app.button('Alerts, 1 unread').waitFor();
  await pushes.click();

  await app.sees('This deal');
  await app.sees('▲ 6,000만 · 5.0%');
  await rows(READ).toEqual([{ read: true }]);
  await app.tap('Back');
  await app.tap(/^Alerts$/);
  await app.page.getByRole('img', { name: 'Read', exact: true }).waitFor();
});

test('a push with only a complex and an alert opens its deal from a cold start', async () => {
  const { app, file, follow, rows, world } = await openScene();
  await follow();
  await file(sale(114_000));
  const [alert] = await world.sql('select id from alerts');
  await file(sale(126_000, { dealDate: '2026-08-05' }));

  await openPushAtLaunch(app.page, {
    complexId: COMPLEX_ID,
    alertId: alert.id,
  });
  await app.restart();
  await app.sees('▼ 6,000만 · 5.0%');
  await rows('select id from alerts where read').toEqual([alert]);
});

test('a summary opens the inbox, and the morning push its report', async () => {
  const { app, file, rows } = await openScene();
  await file(sale(126_000));
  await openPush(app.page, { kind: 'summary' });
  await app.sees('No alerts yet');

  await openPush(app.page, { kind: 'morning', regionCode: '11440' });
  await app.seesNo('No alerts yet');
  await app.sees(/^Mapo-gu, Seoul/);
  await rows('select report_region_code from devices').toEqual([
    { report_region_code: '00000' },
  ]);
  await app.sees('12억 6,000만');
});

test('with no gateway, pushes are collected on foreground, reconnect and launch', async () => {
  const { app, file, follow, pushes, relay, rows } = await openScene({
    collects: true,
  });
  const collected = async price => {
    await pushes.filter({ hasText: price }).waitFor();
    await rows("select 1 from alerts where status <> 'sent'").toEqual([]);
  };
  await follow();
  await file(sale(111_000));
  await app.foreground();
  await collected('11억 1,000만');

  await app.setOffline(true);
  await file(sale(112_000));
  await app.setOffline(false);
  await collected('11억 2,000만');

  const address = app.page.url();
  await app.page.goto('about:blank');
  await file(sale(113_000));
  await app.page.goto(address);
  await collected('11억 3,000만');
  expect(await pushes.count()).toBe(1);
  expect(relay.messages).toEqual([]);
});

test('the inbox goes by day, marks cancelled deals, and counts what is unread', async () => {
  const { app, file, follow, rows, world } = await openScene({
    permission: 'denied',
  });
  await follow();
  const doomed = sale(130_000);
  await file(doomed);
  world.setNow('2026-08-10 05:04');
  world.feed.remove(doomed);
  await file({ ...doomed, cancelled: true }, sale(118_000));
  await app.foreground();
  await app.tap('Alerts, 2 unread');

  await app.button(/Unread.*11억 8,000만.*05:04/).waitFor();
  await app.button(/Cancelled.*13억/).waitFor();
  expect(await app.page.getByRole('heading').allInnerTexts()).toEqual([
    'Alerts',
    'Today',
    'Yesterday',
  ]);

  await app.setOffline(true);
  await app.tap('11억 8,000만');
  await app.tap('Back');
  await app.tap('Mark all read');
  await app.sees("that wasn't saved");
  await app.tap('Back');
  await app.tap('Alerts, 1 unread');

  await app.setOffline(false);
  await rows(`${READ} order by id`).toEqual([{ read: false }, { read: true }]);
  await app.tap('Mark all read');
  await app.seesNo('Mark all read');
  await rows(READ).toEqual([{ read: true }, { read: true }]);
});

test('the inbox pages through to its oldest alert', async () => {
  const { app, file, follow, world } = await openScene({
    permission: 'denied',
  });
  await follow();
  await file(sale(70_000));
  world.setNow('2026-08-10 05:00');
  await file(
    ...Array.from({ length: 70 }, (_, index) => sale(100_000 + index)),
  );
  await app.foreground();
  await app.tap('Alerts, 71 unread');

  await app.button(NAME).first().hover();
  await expect
    .poll(async () => {
      await app.page.mouse.wheel(0, 3000);
      return app.text(/^7억$/).count();
    })
    .toBe(1);
});
