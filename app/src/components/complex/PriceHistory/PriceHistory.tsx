import {
  addDays,
  CHART_RANGE_DAYS,
  type ChartRange,
  type ComplexDetail,
  type Day,
  daysBetween,
  firstDayOf,
  formatPrice,
} from '@jipkkachi/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { comparedPeak } from '../../../utils/comparedPeak';
import { DealTags } from '../../DealTags';
import { ListRow } from '../../ListRow';
import { Text } from '../../Text';
import { UnderlineToggle } from '../../UnderlineToggle';
import { ChartLegend } from '../ChartLegend';
import { PricePlot } from '../PricePlot';
import { PLOT_HEIGHT, useStyles } from './styles';

const RANGES: ChartRange[] = ['1y', '3y', 'all'];

interface PriceHistoryProps {
  complex: ComplexDetail;
  /** Until it is, the plot only holds its place. */
  isDrawn: boolean;
  onFocus(dealId: string): void;
}

const openingRange = ({ focus, date }: ComplexDetail): ChartRange =>
  focus && daysBetween(focus.dealDate, date) > CHART_RANGE_DAYS['3y']
    ? 'all'
    : '3y';

/** Months that were never read must not look like months without a deal. */
function firstDayShown(
  { date, historySince }: ComplexDetail,
  range: ChartRange,
): Day {
  if (range === 'all' || !historySince) return date;
  const daysRead = daysBetween(firstDayOf(historySince), date);
  return addDays(date, -Math.min(daysRead, CHART_RANGE_DAYS[range]));
}

export function PriceHistory({
  complex,
  isDrawn,
  onFocus,
}: PriceHistoryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [range = openingRange(complex), setRange] = useState<ChartRange>();
  const [touchedId, setTouchedId] = useState<string>();
  const [width, setWidth] = useState(0);

  const { charts, focus, filter } = complex;
  const chart = charts[range];
  if (charts.all.dealCount === 0) return null;
  const touched = chart.points.find(point => point.id === touchedId);
  const peak = focus && comparedPeak(focus, filter.size);

  return (
    <View style={styles.history}>
      <UnderlineToggle<ChartRange>
        options={RANGES.map(value => ({
          value,
          label: t(`complex.chart.ranges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <View
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}>
        {isDrawn && width > 0 && (
          <PricePlot
            chart={chart}
            firstDay={firstDayShown(complex, range)}
            lastDay={complex.date}
            peakManwon={peak?.priceManwon}
            peakLabel={t(
              peak === focus?.prevPeak
                ? 'common.evidence.previousPeak'
                : 'common.evidence.sameSizePeak',
            )}
            focusId={focus?.id}
            touchedId={touchedId}
            width={width}
            height={PLOT_HEIGHT}
            onTouch={setTouchedId}
          />
        )}
      </View>
      {touched ? (
        <View testID="touched-deal" style={styles.touched}>
          <ListRow
            title={formatPrice(touched.priceManwon)}
            tags={<DealTags deal={touched} />}
            subtitle={`${format.date(touched.dealDate)}\n${format.flat(touched)}`}
            chevron={touched.id !== focus?.id}
            onPress={
              touched.id === focus?.id ? undefined : () => onFocus(touched.id)
            }
          />
        </View>
      ) : (
        <Text variant="caption" color="muted" centered>
          {t(chart.dealCount ? 'complex.chart.hint' : 'complex.chart.empty')}
        </Text>
      )}
      <ChartLegend chart={chart} />
    </View>
  );
}
