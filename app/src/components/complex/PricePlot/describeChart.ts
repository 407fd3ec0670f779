import { formatPrice, type PriceChart } from '@jipkkachi/core';
import type { TFunction } from 'i18next';
import type { Format } from '../../../i18n/format';

/** What a screen reader says in place of the picture. */
export function describeChart(
  { points, median, dealCount }: PriceChart,
  t: TFunction,
  format: Format,
): string {
  const [first, last] = [median[0], median.at(-1)];
  if (!first || !last) return t('complex.chart.empty');
  const prices = points.map(point => point.priceManwon);
  return [
    t('complex.chart.summary', {
      from: format.day(first.date),
      to: format.day(last.date),
    }),
    dealCount
      ? t('complex.chart.summaryDeals', {
          deals: t('common.deals', { count: dealCount }),
          low: formatPrice(Math.min(...prices)),
          high: formatPrice(Math.max(...prices)),
        })
      : `${t('complex.chart.empty')}.`,
    t('complex.chart.summaryMarket', {
      first: formatPrice(first.priceManwon),
      last: formatPrice(last.priceManwon),
    }),
  ].join(' ');
}
