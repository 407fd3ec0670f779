import { expect, onTestFinished } from 'vitest';
import { startControls } from '../../../dev/controls/startControls.ts';
import { startRelay } from '../../../dev/relay/startRelay.ts';
import { deliverPushes } from '../../../server/src/services/alerts/delivery.ts';
import { filing, MAPO, testWorld } from '../../support/world.ts';
import { openApp } from '../support/openApp.ts';

export const { name: NAME, complexId: COMPLEX_ID } = filing();

export const sale = (priceManwon, changes = {}) =>
  filing({ priceManwon, areaM2: 101.5, dealDate: '2026-08-03', ...changes });

/**
 * A fresh install, a server and a relay. One complex has an 85to135 peak of
 * 120,000. With `collects`, the phone has no push gateway.
 */
export async function openScene({
  history = [],
  collects = false,
  ...phoneOptions
} = {}) {
  const relay = await startRelay();
  onTestFinished(relay.stop);
  const world = await testWorld({
    // Before 07:00, so that no morning push joins the alerts.
    now: '2026-08-09 06:40',
    districts: [MAPO],
    env: { PUSH_RELAY_URL: relay.url },
  });
  world.feed.add(sale(120_000, { dealDate: '2026-03-02' }), ...history);
  await world.loadQuickly();
  const controls = await startControls(world.context, { port: 0, relay });
  onTestFinished(controls.stop);
  const app = await openApp(world, {
    controlsUrl: collects ? undefined : controls.url,
    ...phoneOptions,
  });

  const scene = {
    app,
    relay,
    world,
    pushes: app.page.getByRole('log').getByRole('button', { name: /·/ }),
    toggle: name => app.page.getByRole('switch', { name }),
    /** Polls until the query's rows are as expected. */
    rows: query => expect.poll(() => world.sql(query)),
    deliver: () => deliverPushes(world.context),

    async file(...filings) {
      world.feed.add(...filings);
      await world.load();
      await scene.deliver();
    },

    async openComplex() {
      await app.openTab('Regions');
      await app.page.getByLabel('Search complexes').fill('한빛');
      await app.tap(NAME);
      await app.button('Add to favorites').waitFor();
    },

    /** Adds favorites on the server, and opens the tab once they show. */
    async follow(complexIds = [COMPLEX_ID]) {
      await scene
        .rows('select language from devices')
        .toEqual([{ language: 'en' }]);
      const [{ id }] = await world.sql('select id from devices');
      for (const complexId of complexIds) {
        await world.call('PUT', `/devices/${id}/favorites/${complexId}`, {
          device: id,
          body: {},
        });
      }
      await app.foreground();
      await app.openTab('Favorites');
      await app.sees(`${complexIds.length}/50`);
    },

    async swipeAway(distance = 200) {
      const { x, y, width, height } = await app
        .button(new RegExp(`^${NAME}`))
        .boundingBox();
      const { mouse } = app.page;
      const start = { x: x + width - 20, y: y + height - 10 };
      await mouse.move(start.x, start.y);
      await mouse.down();
      await mouse.move(start.x - distance, start.y, { steps: 10 });
      await mouse.up();
    },
  };
  return scene;
}
