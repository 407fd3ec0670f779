import { formatPrice, type PriceChart } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Text } from '../../Text';
import { useStyles } from './styles';

interface ChartLegendProps {
  chart: PriceChart;
}

export function ChartLegend({ chart }: ChartLegendProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { points, median, dealCount } = chart;
  const market = median.at(-1);

  const entry = (mark: ViewStyle, label: string, value?: string) => (
    <View style={styles.entry}>
      <View style={mark} />
      <Text variant="caption" color="muted" style={styles.label}>
        {label} <Text variant="captionStrong">{value}</Text>
      </Text>
    </View>
  );

  return (
    <View style={styles.legend}>
      <View style={styles.entries}>
        {market &&
          entry(
            styles.line,
            t('complex.chart.market'),
            formatPrice(market.priceManwon),
          )}
        {entry(styles.dot, t('complex.chart.deals'))}
        {points.some(point => point.direct) &&
          entry(styles.ring, t('common.tags.direct'))}
      </View>
      <Text variant="small" color="muted">
        {t('complex.chart.method')}{' '}
        {points.length < dealCount &&
          t('complex.chart.thinned', {
            shown: points.length,
            count: dealCount,
          })}
      </Text>
    </View>
  );
}
