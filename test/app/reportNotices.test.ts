import { expect, test } from 'vitest';
import { reportNotices } from '../../app/src/utils/reportNotices.ts';

const SATURDAY = '2026-08-15';
const SUNDAY = '2026-08-16';

const saturdays = (changes = {}) => ({
  date: SATURDAY,
  nextDate: null,
  partial: false,
  today: { date: SATURDAY, state: 'complete' },
  ...changes,
});

test("today's whole report needs no notice", () => {
  expect(reportNotices(saturdays(), SATURDAY)).toEqual([]);
});

test.each([
  ['pending', 'notLoaded'],
  ['partial', 'loadFailed'],
  ['complete', 'nothingFiled'],
])('a %s load with no report today reads as %s', (state, notice) => {
  const report = saturdays({ today: { date: SUNDAY, state } });
  expect(reportNotices(report, SUNDAY)).toEqual([notice]);
});

test.each(['pending', 'partial', 'complete'])(
  "yesterday's %s load says nothing about today",
  state => {
    const report = saturdays({ today: { date: SUNDAY, state } });
    expect(reportNotices(report, '2026-08-17')).toEqual([]);
  },
);

test('a past report says nothing about today', () => {
  const report = saturdays({
    nextDate: SUNDAY,
    today: { date: SUNDAY, state: 'complete' },
  });
  expect(reportNotices(report, SUNDAY)).toEqual([]);
});

test('a partial report says so on its day and afterwards', () => {
  const report = saturdays({
    partial: true,
    today: { date: SATURDAY, state: 'partial' },
  });
  expect(reportNotices(report, SATURDAY)).toEqual(['loadFailed']);
  expect(reportNotices(report, SUNDAY)).toEqual(['wasPartial']);
});
