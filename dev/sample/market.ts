import { addDays, daysBetween, weekdayOf, type Day } from '@jipkkachi/core';
import type { Filing } from '../feed/filing.ts';
import { SAMPLE_COMPLEXES, type SampleComplex } from './complexes.ts';
import { diceFor, type Dice } from './dice.ts';
import { SAMPLE_DISTRICTS } from './districts.ts';

export interface Release {
  filing: Filing;
  cancelledOn?: Day;
}

const DIRECT_SHARE = 0.04;
const CANCELLED_SHARE = 0.05;
const [SUNDAY, MONDAY] = [0, 1];

function priceLevel(day: Day): number {
  const years = daysBetween('2026-01-01', day) / 365;
  return 1.03 ** years * (1 + 0.01 * Math.sin(2.5 * years));
}

export function inventFiling(
  complex: SampleComplex,
  dealDate: Day,
  dice: Dice,
): Filing {
  const { lat, lng, areas, topFloor, manwonPerM2, ...address } = complex;
  const areaM2 = dice.pick(areas);
  const floor = dice.between(1, topFloor);
  const direct = dice.chance(DIRECT_SHARE);
  const price =
    manwonPerM2 *
    85 *
    (areaM2 / 85) ** 0.75 *
    priceLevel(dealDate) *
    dice.around((direct ? 0.82 : 1) - (floor <= 2 ? 0.06 : 0), 0.025);
  const priceManwon = Math.round(price / 100) * 100;
  return { ...address, dealDate, areaM2, floor, direct, priceManwon };
}

/** A working day's filings. The same day and seed always give the same. */
export function inventReleases(day: Day, seed: string, volume = 1): Release[] {
  const dice = diceFor(`${day} ${seed}`);
  return SAMPLE_DISTRICTS.flatMap(({ code, dealsPerDay }) => {
    const complexes = SAMPLE_COMPLEXES.filter(
      ({ district }) => district === code,
    );
    return Array.from({ length: dice.count(dealsPerDay * volume) }, () => {
      const dealDate = addDays(day, -1 - Math.min(dice.wait(11), 27));
      return {
        filing: inventFiling(dice.pick(complexes), dealDate, dice),
        cancelledOn: dice.chance(CANCELLED_SHARE)
          ? addDays(day, dice.between(1, 25))
          : undefined,
      };
    });
  });
}

/** Offices close at the weekend, so the two mornings after are thin. */
export const morningOf = (day: Day, volume: number): Release[] =>
  inventReleases(
    day,
    'morning',
    [SUNDAY, MONDAY].includes(weekdayOf(day)) ? volume / 10 : volume,
  );
