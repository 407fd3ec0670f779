import { describe, expect, it } from 'vitest';
import {
  deals,
  HOME,
  kindsOf,
  RECORD,
  times,
  useStage,
  WAYS,
} from './stage.ts';

const stage = useStage();

const NIGHTS = { quietStart: '22:00', quietEnd: '07:00' };

describe.each(WAYS)('by %s', (_way, address) => {
  const newPhone = (settings = {}) => stage.phone({ ...address, ...settings });

  it("an alert arrives once, in the device's language", async () => {
    const phone = await newPhone({ language: 'ko' });
    const [dealId] = await stage.file(RECORD);
    const [{ id }] = await phone.inbox();
    stage.wait(2);
    expect(await phone.receive()).toMatchObject([
      {
        id,
        title: '신고가 12억 6,000만 · 한빛 0단지',
        body: expect.stringContaining('▲ 6,000만 · 5.0% (2025-09 이후 기준)'),
        silent: false,
        data: { kind: 'record', complexId: HOME, alertId: id, dealId },
      },
    ]);
    expect(await phone.inbox()).toMatchObject([
      { status: 'sent', sentAt: stage.now().toISOString() },
    ]);
    stage.wait(30);
    expect(await phone.receive()).toEqual([]);
  });

  describe('quiet hours', () => {
    it('hold an alert made at 23:00 until 07:00', async () => {
      const phone = await newPhone(NIGHTS);
      stage.at('12-31 23:00');
      await stage.file({});
      expect(await phone.receive()).toEqual([]);
      expect(await phone.statuses()).toEqual(['held']);
      stage.at('01-01 06:59', 2027);
      expect(await phone.receive()).toEqual([]);
      stage.wait(1);
      expect(await phone.receive()).toMatchObject([{ silent: false }]);
      expect(await phone.statuses()).toEqual(['sent']);
    });

    it.each([
      ['22:00', '07:00', '21:59', 'sent'],
      ['22:00', '07:00', '22:00', 'held'],
      ['22:00', '07:00', '00:00', 'held'],
      ['13:00', '14:00', '13:00', 'held'],
      ['13:00', '14:00', '14:00', 'sent'],
      ['13:00', '13:00', '13:00', 'sent'],
      ['13:00', null, '13:30', 'sent'],
    ])(
      'from %s to %s leave an alert at %s %s',
      async (quietStart, quietEnd, time, status) => {
        const phone = await newPhone({ quietStart, quietEnd });
        stage.at(`08-13 ${time}`);
        await stage.file({});
        await phone.receive();
        expect(await phone.statuses()).toEqual([status]);
      },
    );

    it('follow a change made while an alert is held', async () => {
      const phone = await newPhone(NIGHTS);
      stage.at('08-13 05:00');
      await stage.file({});
      await phone.receive();
      await phone.change({ quietEnd: '09:00' });
      stage.at('08-13 07:00');
      expect(await phone.receive()).toEqual([]);
      await phone.change({ quietStart: null, quietEnd: null });
      expect(await phone.receive()).toHaveLength(1);
    });
  });

  it.each([
    ['21:59', false],
    ['22:00', true],
    ['06:59', true],
    ['07:00', false],
  ])('a push at %s is silent: %s', async (time, silent) => {
    const phone = await newPhone();
    stage.at(`08-13 ${time}`);
    await stage.file({});
    expect(await phone.receive()).toMatchObject([{ silent }]);
  });

  describe('what is due is decided when it is sent', () => {
    it.each([
      [
        'its deal was cancelled',
        (_, id) => stage.amend(id, 'cancelled = true'),
      ],
      ['its favorite is gone', p => p.call('delete', `/favorites/${HOME}`)],
      ['its favorite was muted', p => p.follow(HOME, { alertsOn: false })],
      ['its band was left', p => p.follow(HOME, { sizeBands: ['gt135'] })],
      ['new deals were turned off', p => p.change({ notifyNewDeal: false })],
      ['it is a day old', () => stage.wait(24 * 60)],
    ])('an alert is only in the inbox once %s', async (_, change) => {
      const phone = await newPhone();
      const [dealId] = await stage.file({});
      await change(phone, dealId);
      expect(await phone.receive()).toEqual([]);
      expect(await phone.statuses()).toEqual(['failed']);
      expect(await stage.sql('select from pushes')).toEqual([]);
    });

    it('a record that fell is worded as a new deal', async () => {
      const phone = await newPhone();
      const [dealId] = await stage.file(RECORD);
      await stage.amend(dealId, 'is_record = false, prev_peak_manwon = 140000');
      const [{ title, body, data }] = await phone.receive();
      expect(title).toMatch(/^New deal/);
      expect(body).toContain('▼ 1억 4,000만 · 10.0%');
      expect(data.kind).toBe('newDeal');
    });
  });

  describe('the daily cap', () => {
    it('gives 20 pushes, records first, and one summary', async () => {
      const phone = await newPhone();
      await stage.file(...deals(23));
      await stage.file(...times(2, () => ({ price: 50_000, peak: 40_000 })));
      const messages = await phone.receive();
      expect(kindsOf(messages)).toEqual([
        ...times(2, () => 'record'),
        ...times(18, () => 'newDeal'),
        'summary',
      ]);
      expect(messages.at(-1)).toMatchObject({
        title: '5 more deals in your favorites',
        silent: false,
      });
      expect(await phone.statuses()).toEqual(times(25, () => 'sent'));
    });

    it("updates the summary silently until Korea's midnight", async () => {
      const phone = await newPhone();
      await stage.file(...deals(20));
      expect(kindsOf(await phone.receive())).toEqual(
        times(20, () => 'newDeal'),
      );
      await stage.file(RECORD);
      const [summary] = await phone.receive();
      expect(summary.body).toMatch(/^Record high/);
      for (const count of [3, 5]) {
        await stage.file({}, {});
        expect(await phone.receive()).toMatchObject([
          {
            id: summary.id,
            title: `${count} more deals in your favorites`,
            silent: true,
          },
        ]);
        stage.at('08-12 23:59');
      }

      stage.wait(1);
      await stage.file(...deals(22));
      const nextDay = await phone.receive();
      expect(nextDay).toHaveLength(21);
      expect(nextDay.at(-1).title).toBe('2 more deals in your favorites');
      expect(nextDay.at(-1).id).not.toBe(summary.id);
    });
  });
});
