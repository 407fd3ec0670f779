import {
  addMonths,
  formatArea,
  formatChange,
  formatFloor,
  formatPrice,
  kstDay,
  kstInstant,
  kstTime,
  marketTemperature,
  peakChange,
  regionNames,
  REGIONS,
  sizeBandOf,
  temperatureLabel,
} from '@jipkkachi/core';
import { expect, test } from 'vitest';

test.each([
  [123_000, '12억 3,000만'],
  [470_000, '47억'],
  [1900, '1,900만'],
  [100_050, '10억 50만'],
  [2_900_000, '290억'],
])('%i만원 reads %s', (manwon, text) => {
  expect(formatPrice(manwon)).toBe(text);
});

test('a band includes its upper edge', () => {
  expect([60, 60.0001, 85, 85.0001, 135, 135.0001].map(sizeBandOf)).toEqual([
    'le60',
    '60to85',
    '60to85',
    '85to135',
    '85to135',
    'gt135',
  ]);
});

test('areas and floors read as buyers say them', () => {
  expect(formatArea(84.97, 'ko')).toBe('전용 84.97㎡ (25.7평)');
  expect(formatFloor(-1, 'ko')).toBe('지하 1층');
});

test('the change from a peak has one decimal, and halves round away from zero', () => {
  expect(formatChange(peakChange(126_000, 120_000))).toBe('▲ 6,000만 · 5.0%');
  expect(formatChange(peakChange(118_000, 120_000))).toBe('▼ 2,000만 · 1.7%');
  expect(peakChange(101_450, 100_000).percent).toBe(1.5);
  expect(peakChange(98_550, 100_000).percent).toBe(-1.5);
  expect(peakChange(5, 5).direction).toBe('flat');
});

test.each([
  [0, 0, 0, 0, 50],
  [108, 11, 400, 4, 72],
  [0, 0, 40, 4, 25],
  [10, 9, 40, 4, 100],
  // 50 + 25 × (57 ÷ 50 − 1) is exactly 53.5, but 53.49999… in floats.
  [57, 0, 200, 4, 54],
  [45, 0, 200, 4, 48],
])(
  '%i deals with %i records against %i in %i weeks is %i degrees',
  (weekDeals, weekRecords, baselineDeals, baselineWeeks, degrees) => {
    expect(
      marketTemperature({
        weekDeals,
        weekRecords,
        baselineDeals,
        baselineWeeks,
      }),
    ).toBe(degrees);
  },
);

test('labels change at 30, 60 and 80', () => {
  expect([29, 30, 59, 60, 79, 80].map(temperatureLabel)).toEqual([
    'cold',
    'mild',
    'mild',
    'warm',
    'warm',
    'hot',
  ]);
});

test("days and times are Korea's at a year end, in any zone", () => {
  expect(new Date().getTimezoneOffset()).not.toBe(-540);
  expect(kstDay('2026-12-31T14:59:59Z')).toBe('2026-12-31');
  expect(kstDay('2026-12-31T15:00:00Z')).toBe('2027-01-01');
  expect(kstTime(kstInstant('2027-03-14', '02:30'))).toBe('02:30');
  expect(addMonths('2027-01', -11)).toBe('2026-02');
});

test('every region has a name that tells it from the others', () => {
  const districts = REGIONS.filter(({ level }) => level === 'sigungu');
  expect([districts.length, REGIONS.length]).toEqual([256, 272]);
  for (const language of ['ko', 'en'] as const) {
    const { fullName } = regionNames(language);
    expect(new Set(districts.map(({ code }) => fullName(code))).size).toBe(256);
  }
  expect(regionNames('ko').fullName('11440')).toBe('서울 마포구');
});
