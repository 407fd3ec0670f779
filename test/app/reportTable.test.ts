import { regionNames } from '@jipkkachi/core';
import { expect, test } from 'vitest';
import {
  groupByProvince,
  isThin,
  nextSort,
  sortRows,
  tableRows,
} from '../../app/src/utils/reportTable.ts';

const names = regionNames('ko');
const bySigungu = [
  ['11440', 5, 1500, 1],
  ['11680', 4, 3200, 1],
  ['26350', 1, 900, 0],
  ['41135', 7, 1700, 3],
].map(([regionCode, dealCount, medianManwonPerM2, recordCount]) => ({
  regionCode,
  dealCount,
  medianManwonPerM2,
  recordCount,
}));
const rows = tableRows({ regionCode: '00000', bySigungu }, names);
const namesOf = items => items.map(({ name }) => name.slice(0, 2)).join(' ');

test.each([
  ['dealCount', true, '성남 마포 강남 해운'],
  ['medianManwonPerM2', false, '해운 마포 성남 강남'],
  ['recordCount', true, '성남 강남 마포 해운'],
  ['name', false, '강남 마포 성남 해운'],
])('rows sort by %s, then by name', (column, descending, expected) => {
  expect(namesOf(sortRows(rows, { column, descending }))).toBe(expected);
});

test('a new column starts in its natural order, and a second tap reverses it', () => {
  const byName = nextSort({ column: 'dealCount', descending: true }, 'name');
  expect(byName.descending).toBe(false);
  expect(nextSort(byName, 'name').descending).toBe(true);
  expect(nextSort(byName, 'recordCount').descending).toBe(true);
});

test('provinces go by their totals, or by their leading median', () => {
  const grouped = (column, descending) =>
    groupByProvince(rows, { column, descending }, names);
  expect(grouped('dealCount', true)).toMatchObject([
    { name: '서울특별시', dealCount: 9, recordCount: 2 },
    { name: '경기도', dealCount: 7, recordCount: 3 },
    { name: '부산광역시', dealCount: 1, recordCount: 0 },
  ]);
  expect(namesOf(grouped('medianManwonPerM2', false))).toBe('부산 서울 경기');
});

test('a median of fewer than five deals is thin', () => {
  expect(namesOf(rows.filter(isThin))).toBe('강남 해운');
});
