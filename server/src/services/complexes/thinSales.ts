import { countUpTo, type Sale } from './marketPrice.ts';

const PERIODS = 45;
const SALES_PER_PERIOD = 3;

/** The lowest, the highest and, to show the crowd between, one more. */
function outline(sales: Sale[]): Sale[] {
  if (sales.length <= SALES_PER_PERIOD) return sales;
  return [
    sales.reduce((a, b) => (b.priceManwon < a.priceManwon ? b : a)),
    sales.reduce((a, b) => (b.priceManwon > a.priceManwon ? b : a)),
    ...sales.slice(-1),
  ];
}

/** As many sales as a phone's chart can tell apart, still in date order. */
export function thinSales(sales: Sale[], focusId: number | undefined): Sale[] {
  if (sales.length <= PERIODS * SALES_PER_PERIOD) return sales;
  const dayBefore = sales[0]!.day - 1;
  const days = sales.at(-1)!.day - dayBefore;
  const startOf = (period: number): number =>
    countUpTo(sales, dayBefore + (days * period) / PERIODS);
  const kept = new Set(
    Array.from({ length: PERIODS }, (_, period) =>
      outline(sales.slice(startOf(period), startOf(period + 1))),
    ).flat(),
  );
  return sales.filter(sale => sale.id === focusId || kept.has(sale));
}
