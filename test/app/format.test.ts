import { expect, test } from 'vitest';
import { createFormat } from '../../app/src/i18n/format.ts';

const korean = createFormat('ko', '2027-01-01');
const english = createFormat('en', '2027-01-01');

test('a date shows its year unless it is this one', () => {
  expect(korean.shortDate('2027-01-01')).toBe('1.1');
  expect(korean.shortDate('2026-12-31')).toBe('2026.12.31');
  expect(korean.dayWithWeekday('2026-12-31')).toBe('2026년 12월 31일 (목)');
  expect(english.dayWithWeekday('2027-01-01')).toBe('Fri, Jan 1');
  expect(english.date('2027-01-01')).toBe('Jan 1, 2027');
});

test("a moment is told in Korea's time", () => {
  expect(korean.moment('2026-12-31T15:05:00Z')).toBe('1월 1일 00:05');
  expect(english.moment('2026-12-31T14:59:00Z')).toBe('Dec 31, 2026 23:59');
});

test('a flat with no floor has no stray dot', () => {
  const flat = { areaM2: 84.97, floor: null };
  expect(korean.flat(flat)).toBe('전용 84.97㎡ (25.7평)');
  expect(korean.flat({ ...flat, floor: 3 })).toBe(
    '전용 84.97㎡ (25.7평) · 3층',
  );
});
