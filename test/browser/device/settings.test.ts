import { expect, test } from 'vitest';
import { openScene, sale } from './scene.ts';

async function reset(app) {
  await app.openTab('Settings');
  await app.tap('Reset device data');
  await app.tap('Delete everything');
}

test('acceptance 11: a reset empties the favorites and the inbox, here and on the server', async () => {
  const { app, file, follow, pushes, rows, world } = await openScene();
  await follow();
  await file(sale(126_000));
  await app.button('Alerts, 1 unread').waitFor();
  const [old] = await world.sql('select id from devices');

  await reset(app);
  await app.sees('Device data was reset');
  await rows('select 1 from favorites union all select 1 from alerts').toEqual(
    [],
  );
  await rows(`select id = '${old.id}' as old from devices`).toEqual([
    { old: false },
  ]);
  expect(await pushes.count()).toBe(0);

  await app.openTab('Favorites');
  await app.sees('Tap ♥ on any complex to get alerts');
  await app.tap(/^Alerts$/);
  await app.sees('No alerts yet');
});

test('a reset that cannot reach the server says so, and finishes later', async () => {
  const { app, follow, rows } = await openScene();
  await follow();
  await app.setOffline(true);
  await reset(app);
  await app.button('The reset is not finished yet').waitFor();
  await app.openTab('Favorites');
  await app.sees('1/50');

  await app.setOffline(false);
  await app.sees('Device data was reset');
  await app.sees(/^0\/50/);
  await rows('select 1 from favorites').toEqual([]);
});

test('settings reach the server, and offline they stay as they were', async () => {
  const { app, rows, toggle } = await openScene();
  await app.openTab('Settings');
  await toggle('New deal alerts').click();
  await toggle('Morning report').click();
  await toggle('Quiet hours').click();
  await app.tap('Quiet hours start 22:00');
  await app.page.getByLabel('Time', { exact: true }).fill('23:30');
  await app.tap(/^OK$/);
  await app.button('Quiet hours start 23:30').waitFor();

  await app.setOffline(true);
  await toggle('Record high alerts').click();
  await app.sees("that wasn't saved");
  expect(await toggle('Record high alerts').isChecked()).toBe(true);
  await rows('select * from devices').toMatchObject([
    {
      notify_new_deal: false,
      notify_record: true,
      morning_report: false,
      quiet_start: '23:30',
      quiet_end: '07:00',
    },
  ]);
});

test('Settings opens the review sheet, and credits its sources', async () => {
  const { app } = await openScene();
  await app.openTab('Settings');
  await app.tap('Rate the app');
  await app.page.getByRole('dialog', { name: 'Rate Jipkkachi' }).waitFor();
  await app.tap('Close');

  await app.tap('Data sources');
  expect(
    await app.page.getByRole('dialog', { name: 'Data sources' }).innerText(),
  ).toMatch(/Ministry of Land.*K-apt.*CC BY.*Pretendard/s);
});
