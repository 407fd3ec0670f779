import { once } from 'node:events';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { startPreview } from '../../dev/preview/startPreview.ts';
import { launchChromium } from './support/chromium.ts';
import { bundangDeal, morning, saturdayWorld } from './support/mornings.ts';

async function startFixedControls(world) {
  const server = express()
    .get('/controls/status', (_, response) => response.json({ sample: true }))
    .get('/controls/pushes', (_, response) =>
      response.json({ messages: [], next: 0 }),
    )
    .post('/controls/filings', async (_, response) => {
      await morning(world, '2026-08-15', bundangDeal({ floor: 3 }));
      response.json({ message: 'Released one more filing.' });
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

test(
  'in a phone-sized window, the frame marks sample data and releases filings',
  { timeout: 180_000 },
  async () => {
    const world = await saturdayWorld();
    const controlsUrl = await startFixedControls(world);
    const preview = await startPreview({ apiUrl: world.url, controlsUrl });
    onTestFinished(preview.stop);
    const browser = await launchChromium();
    onTestFinished(() => browser.close());
    const page = await browser.newPage({
      locale: 'en-US',
      viewport: { width: 360, height: 740 },
    });
    // A first start compiles every library.
    page.setDefaultTimeout(120_000);
    const button = name => page.getByRole('button', { name, exact: true });

    await page.goto(preview.url);
    await button('Continue').click();
    await button('Allow').click();
    await page.getByText('7 deals in 7 days').waitFor();
    await page.getByRole('complementary').getByText('Sample data').waitFor();

    await button('Preview controls').click();
    await button('Release more filings').click();
    await page.getByText('8 deals in 7 days').waitFor();
    expect(await page.pageErrors()).toEqual([]);
  },
);
