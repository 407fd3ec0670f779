/** A live deal, cut down to what the chart's arithmetic needs. */
export interface Sale {
  id: number;
  /** The contract date, in days from today: 0 or less. */
  day: number;
  priceManwon: number;
  direct: boolean;
}

const WINDOW_DAYS = 90;
const FEWEST_SALES = 3;

/** How many of the sales, which are in date order, were made by `day`. */
export function countUpTo(sales: Sale[], day: number): number {
  let [low, high] = [0, sales.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sales[middle]!.day <= day) low = middle + 1;
    else high = middle;
  }
  return low;
}

function medianPrice(sales: Sale[]): number {
  const prices = new Uint32Array(sales.map(sale => sale.priceManwon)).sort();
  const middle = (prices.length - 1) / 2;
  return Math.round(
    (prices[Math.floor(middle)]! + prices[Math.ceil(middle)]!) / 2,
  );
}

function recentSales(sales: Sale[], day: number): Sale[] {
  const end = countUpTo(sales, day);
  const start = Math.min(
    countUpTo(sales, day - WINDOW_DAYS),
    Math.max(0, end - FEWEST_SALES),
  );
  return sales.slice(start, end);
}

/**
 * Gives the market price on any day from the first sale's on. Direct deals are
 * often far below market, so they count only while there are no others.
 */
export function marketPriceOf(sales: Sale[]): (day: number) => number {
  const brokered = sales.filter(sale => !sale.direct);
  return day => {
    const recent = recentSales(brokered, day);
    return medianPrice(recent.length ? recent : recentSales(sales, day));
  };
}
