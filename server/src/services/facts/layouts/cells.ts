import { addDays } from '@jipkkachi/core';
import { z } from 'zod';

const BLANK = /^(-*|#?n\/a|null)$/i;
const NUMBER = /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i;
/** Excel keeps a date as the days since this one. */
const EXCEL_DAY_ZERO = '1899-12-30';

export const textCell = z
  .string()
  .refine(cell => !cell.includes('\ufffd'), 'has garbled letters')
  .transform(cell =>
    cell
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  );

/** Null when blank. `parse` gives undefined for what is not `expected`. */
const valueCell = <Value>(
  expected: string,
  parse: (cell: string) => Value | undefined,
): z.ZodType<Value | null, string> =>
  textCell.transform((cell, context) => {
    const value = BLANK.test(cell) ? null : parse(cell);
    if (value !== undefined) return value;
    context.addIssue(`is not ${expected}`);
    return z.NEVER;
  });

const numberCell = (
  expected: string,
  accepts: (value: number) => boolean,
): z.ZodType<number | null, string> =>
  valueCell(expected, cell => {
    const value = Number(cell.replaceAll(',', ''));
    if (!NUMBER.test(cell) || !accepts(value)) return undefined;
    // The files write 0 for what nobody has reported.
    return value > 0 ? value : null;
  });

export const amountCell = numberCell('a number like 1234.5', n => n < 1e12);

export const countCell = numberCell(
  'a whole number',
  n => Number.isInteger(n) && n < 1e6,
);

export const degreesCell = numberCell('in degrees, like 37.5', n => n <= 180);

const asDate = (cell: string): string =>
  /^\d{5}(\.\d+)?$/.test(cell) ? addDays(EXCEL_DAY_ZERO, parseInt(cell)) : cell;

/** The year of a date. The order of its day and month does not matter. */
export const yearCell = valueCell('a date with a four-digit year', cell => {
  const [, year] =
    /(?<!\d)((?:19|20)\d\d)(\d\d){0,2}(?!\d)/.exec(asDate(cell)) ?? [];
  return year ? Number(year) : undefined;
});

export const monthCell = valueCell('a month like 202605', cell => {
  const [, year, month] =
    /^(20\d\d)[-./년 ]*(0?[1-9]|1[0-2])(?!\d)/.exec(asDate(cell)) ?? [];
  return month && `${year}-${month.padStart(2, '0')}`;
});
