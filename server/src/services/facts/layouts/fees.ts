import { amountCell, monthCell, textCell } from './cells.ts';
import { defineLayout } from './layout.ts';
import { HAS_COMPLEX } from './listings.ts';

export const kaptAreas = defineLayout({
  kind: 'K-apt area',
  columns: { 단지코드: textCell, 관리비부과면적: amountCell },
  read: ({ 단지코드: code, 관리비부과면적: area }) =>
    code && area ? { values: [code, area] } : { skipped: 'no code or area' },
  storage: {
    staging: 'like billed_areas',
    table: 'billed_areas',
    // The whole complex's area is repeated on the row of each flat size.
    rows: staged => `select code, max(area_m2) from ${staged} group by code`,
    replaces: staged => `code in (select code from ${staged})`,
    matched: HAS_COMPLEX,
  },
});

export const kaptFees = defineLayout({
  kind: 'K-apt fee',
  columns: {
    단지코드: textCell,
    발생년월: monthCell,
    공용관리비계: amountCell,
  },
  otherNames: {
    발생년월: '발생년월(YYYYMM)',
    공용관리비계: '공용관리비(합계)',
  },
  read: ({ 단지코드: code, 발생년월: month, 공용관리비계: fee }) =>
    code && month && fee
      ? { values: [code, month, fee] }
      : { skipped: 'no code, month or fee' },
  storage: {
    staging: 'like common_fees',
    table: 'common_fees',
    // The latest month wins; within it, the file corrects what is stored.
    rows: staged => `
      select distinct on (code) code, month, total_won
      from (select *, true as in_file from ${staged}
            union all select *, false from common_fees) fees
      order by code, month desc, in_file desc, total_won desc`,
    replaces: () => 'true',
    matched: HAS_COMPLEX,
  },
});
