import {
  addDays,
  type ChartPoint,
  type Day,
  daysBetween,
  formatDay,
  type PriceChart,
} from '@jipkkachi/core';
import { timeTicks } from '../../../utils/chartScales';

const SHORTEST_AXIS_DAYS = 180;
/** Keeps the first deal clear of the price labels. */
const AXIS_STRETCH = 1.02;

export type PlotRow = {
  date: Date;
  label: string;
  median?: number;
  price?: number;
  deal?: ChartPoint;
};

interface PlotOptions {
  firstDay: Day;
  lastDay: Day;
  focusId: string | undefined;
  mostTicks: number;
  monthTemplate: string;
}

/**
 * The library labels only rows, and each text once. So the axis ticks are rows
 * of their own, and every other row repeats the first one's label.
 */
export function plotRows(
  { points, median }: PriceChart,
  { firstDay, lastDay, focusId, mostTicks, monthTemplate }: PlotOptions,
): PlotRow[] {
  const days = Math.max(
    SHORTEST_AXIS_DAYS,
    daysBetween(firstDay, lastDay),
    daysBetween(median[0]?.date ?? lastDay, lastDay),
  );
  const axisStart = addDays(lastDay, -Math.ceil(days * AXIS_STRETCH));
  const tickDays = timeTicks(axisStart, lastDay, mostTicks);
  const areYears = tickDays.every(day => day.endsWith('-01-01'));
  const ticks = tickDays.map(day => ({
    date: new Date(day),
    label: formatDay(day, areYears ? 'YYYY' : monthTemplate),
  }));
  const rowOn = (day: Day) => ({
    date: new Date(day),
    label: ticks[0]?.label ?? '',
  });
  const focusLast = [
    ...points.filter(({ id }) => id !== focusId),
    ...points.filter(({ id }) => id === focusId),
  ];
  return [
    ...ticks,
    rowOn(axisStart),
    ...median.map(at => ({ ...rowOn(at.date), median: at.priceManwon })),
    ...focusLast.map(deal => ({
      ...rowOn(deal.dealDate),
      price: deal.priceManwon,
      deal,
    })),
  ];
}
