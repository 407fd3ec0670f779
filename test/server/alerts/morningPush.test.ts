import { describe, expect, it } from 'vitest';
import { deals, kindsOf, RECORD, useStage, WAYS } from './stage.ts';

const stage = useStage();

const BUSAN = '26000';

async function morningLoad(time = '08-13 05:00', filings = [RECORD, {}]) {
  stage.at(time);
  await stage.file(...filings);
  await stage.publishReports();
}

describe.each(WAYS)('the morning push by %s', (_way, address) => {
  const reader = (settings = {}, favorites = []) =>
    stage.phone({ ...address, ...settings }, favorites);

  it('goes at 07:00, once, on days with a report', async () => {
    const phone = await reader({ reportRegionCode: '11000' });
    await morningLoad();
    stage.at('08-13 06:59');
    expect(await phone.receive()).toEqual([]);
    stage.wait(1);
    expect(await phone.receive()).toMatchObject([
      {
        title: 'Morning report · Seoul · Aug 13',
        body: '2 new deals · 1 record high (data since 2025-09)\nMarket temperature 64',
        silent: false,
        data: { kind: 'morning', regionCode: '11000' },
      },
    ]);
    await phone.change({ reportRegionCode: '00000' });
    expect(await phone.receive()).toEqual([]);
    stage.at('08-14 07:00');
    expect(await phone.receive()).toEqual([]);
    await morningLoad('08-14 09:30');
    expect(await phone.receive()).toHaveLength(1);
  });

  it.each([{ morningReport: false }, { reportRegionCode: BUSAN }])(
    'does not go with %j, nor at once when that is changed',
    async settings => {
      const phone = await reader(settings);
      await morningLoad();
      stage.at('08-13 07:00');
      expect(await phone.receive()).toEqual([]);
      await phone.change({ morningReport: true, reportRegionCode: '11440' });
      expect(await phone.receive()).toEqual([]);
      await morningLoad('08-14 07:00');
      expect(await phone.receive()).toHaveLength(1);
    },
  );

  it.each([
    ['06:00', 1],
    ['08:00', 0],
  ])('reaches a device registered at %s %i times', async (time, count) => {
    await morningLoad();
    stage.at(`08-13 ${time}`);
    const phone = await reader({ reportRegionCode: '11000' });
    stage.at('08-13 09:00');
    expect(await phone.receive()).toHaveLength(count);
  });

  it.each([
    [{}, ['00000']],
    [{ reportRegionCode: '11440' }, ['11440']],
    [{ reportRegionCode: BUSAN }, []],
    [{ morningReport: false }, []],
  ])('waits out quiet hours, and heeds %j meanwhile', async (change, codes) => {
    const phone = await reader({ quietStart: '23:00', quietEnd: '09:00' });
    await morningLoad();
    stage.at('08-13 07:00');
    expect(await phone.receive()).toEqual([]);
    await phone.change(change);
    stage.at('08-13 09:00');
    const messages = await phone.receive();
    expect(messages.map(({ data }) => data.regionCode)).toEqual(codes);
  });

  it('lapses with its day', async () => {
    const phone = await reader({ quietStart: '06:00', quietEnd: '05:30' });
    await morningLoad('08-13 07:00');
    await phone.receive();
    await morningLoad('08-14 05:30');
    expect(await phone.receive()).toEqual([]);
    expect(await stage.sql('select from pushes')).toEqual([]);
  });

  it('is outside the daily 20', async () => {
    const phone = await stage.phone(address);
    await morningLoad('08-13 07:00', deals(19));
    expect(kindsOf(await phone.receive()).slice(18)).toEqual([
      'newDeal',
      'morning',
    ]);
    await stage.file({});
    expect(kindsOf(await phone.receive())).toEqual(['newDeal']);

    await morningLoad('08-14 05:00', deals(30));
    await phone.receive();
    stage.at('08-14 07:00');
    expect(kindsOf(await phone.receive())).toEqual(['morning']);
  });
});
