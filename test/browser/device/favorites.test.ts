import { expect, test } from 'vitest';
import { LOCAL_PUSH_TOKEN } from '../../../dev/localPushGateway.ts';
import { COMPLEX_ID, NAME, openScene, sale } from './scene.ts';

const EMPTY = 'Tap ♥ on any complex to get alerts';
const ALERTS_OFF = 'Alerts are off — enable in system settings';
const FAVORITES = 'select complex_id from favorites';
const TOKENS = 'select push_token from devices';

test('acceptance 2: a fresh install registers with a push address, and has no favorites', async () => {
  const { app, rows } = await openScene({ permission: 'unasked' });
  await app.sees('Allow notifications to hear when a favorite sells.');
  await app.tap('Continue');
  await app.tap(/^Allow$/);

  await rows(TOKENS).toEqual([{ push_token: LOCAL_PUSH_TOKEN }]);
  await app.openTab('Favorites');
  await app.sees(EMPTY);
  expect(await app.text(ALERTS_OFF).count()).toBe(0);
});

test('a refused permission shows a banner, which goes once it is given', async () => {
  const { app, rows } = await openScene({ permission: 'denied' });
  await rows(TOKENS).toEqual([{ push_token: null }]);
  await app.openTab('Favorites');
  await app.tap(ALERTS_OFF);
  await app.tap(/^Allow$/);

  await app.seesNo(ALERTS_OFF);
  await rows(TOKENS).toEqual([{ push_token: LOCAL_PUSH_TOKEN }]);
});

test('acceptance 3: the heart adds the complex, on the phone and on the server', async () => {
  const { app, openComplex, rows } = await openScene();
  await openComplex();
  await app.tap('Add to favorites');
  await app.tap('Back');
  await app.openTab('Favorites');

  await app.sees('1/50');
  await app.button(new RegExp(`^${NAME}.*12억`)).waitFor();
  await rows(FAVORITES).toEqual([{ complex_id: COMPLEX_ID }]);
});

test('acceptance 8: a 51st favorite shows "Favorites full (50)" and adds nothing', async () => {
  const others = Array.from({ length: 50 }, (_, index) => `other-${index}`);
  const { app, follow, openComplex, rows } = await openScene({
    history: others.map(complexId =>
      sale(90_000, { complexId, name: complexId }),
    ),
  });
  await follow(others);
  await openComplex();
  await app.tap('Add to favorites');

  await app.sees('Favorites full (50)');
  expect(await app.button('Add to favorites').count()).toBe(1);
  await rows(FAVORITES).toHaveLength(50);
  await rows(FAVORITES).not.toContainEqual({ complex_id: COMPLEX_ID });
});

test('acceptance 9: a favorite removed offline leaves the server on reconnect', async () => {
  const { app, follow, rows, swipeAway } = await openScene();
  await follow();
  await app.setOffline(true);
  await swipeAway();
  await app.sees(EMPTY);
  await app.sees('1 change will be sent once connected');

  await app.restart();
  await app.openTab('Favorites');
  await app.sees('1 change will be sent once connected');
  await rows(FAVORITES).toHaveLength(1);

  await app.setOffline(false);
  await rows(FAVORITES).toEqual([]);
});

test('a short swipe neither removes the favorite nor opens it', async () => {
  const { app, follow, swipeAway } = await openScene();
  await follow();
  await swipeAway(25);
  await app.button(new RegExp(`^${NAME}`)).click();
  await app.sees('This deal');
  await app.tap('Back');
  await app.sees('1/50');
});

test('the switch and the sizes are saved, and an undo brings both back', async () => {
  const { app, follow, rows, toggle } = await openScene();
  const options = () => rows('select alerts_on, size_bands from favorites');
  const chosen = [
    { alerts_on: false, size_bands: ['le60', '60to85', 'gt135'] },
  ];
  await follow();
  await toggle(`Alerts for ${NAME}`).click();
  await app.tap(`Options for ${NAME}`);
  await app.page.getByRole('checkbox', { name: '85–135㎡' }).click();
  await options().toEqual(chosen);

  await app.tap(/^Remove$/);
  await options().toEqual([]);
  await app.tap('Undo');
  await options().toEqual(chosen);
  await app.sees('No deals in these sizes yet');
});

test("the report opens with today's deals in favorites, and only today", async () => {
  const { app, file, follow, world } = await openScene();
  await follow();
  await app.openTab('Report');
  await file(sale(118_000));
  await app.sees('Today in your favorites');
  await app.sees('11억 8,000만');

  world.setNow('2026-08-10 09:00');
  await app.setOffline(true);
  await app.restart();
  await app.sees(/Last updated/);
  expect(await app.text('Today in your favorites').count()).toBe(0);
});

test("a favorite's page opens offline, and says so if it is not on the tapped deal", async () => {
  const { app, file, follow, world } = await openScene({
    permission: 'denied',
  });
  await follow();
  await file(sale(111_000), sale(118_000, { dealDate: '2026-08-05' }));
  const [last] = await world.sql(
    'select id from deals where price_manwon = 118000',
  );
  const pageSaved = app.page.waitForEvent('requestfinished', request =>
    request.url().endsWith(`dealId=${last.id}`),
  );
  await app.foreground();
  await pageSaved;
  await app.button('Alerts, 2 unread').waitFor();
  await app.setOffline(true);

  await app.tap(new RegExp(`^${NAME}`));
  await app.sees('From the previous peak');
  await app.sees("Can't refresh — showing saved data");
  expect(await app.text("That deal or size isn't saved").count()).toBe(0);

  await app.tap('Back');
  await app.tap('Alerts, 2 unread');
  await app.tap('11억 1,000만');
  await app.sees("That deal or size isn't saved");
});

test('a slow search reply never replaces a newer one', async () => {
  const { app } = await openScene({
    history: [sale(90_000, { complexId: 'other', name: '상암하늘공원' })],
  });
  const isSlow = url => decodeURI(String(url)).endsWith('q=한빛');
  const held = [];
  await app.page.route(isSlow, route => void held.push(route));
  await app.openTab('Regions');
  const field = app.page.getByLabel('Search complexes');
  await field.fill('한빛');
  await expect.poll(() => held.length).toBe(1);
  await field.fill('하늘');
  await app.sees('상암하늘공원');

  const arrived = app.page.waitForEvent('requestfinished', request =>
    isSlow(request.url()),
  );
  await held[0].continue();
  await arrived;
  await app.page.evaluate(() => new Promise(requestAnimationFrame));
  expect(await app.text(/상암하늘공원|한빛타운/).allInnerTexts()).toEqual([
    '상암하늘공원',
  ]);
});
