import {
  type ChartPoint,
  type Day,
  formatPrice,
  type PriceChart,
} from '@jipkkachi/core';
import { memo, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import {
  LineChart,
  type LineChartDotRenderProps,
} from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { useFormat } from '../../../hooks/useFormat';
import { fonts, TOUCH_TARGET, useTheme } from '../../../styles';
import {
  formatAxisPrice,
  nearestTo,
  type Position,
  priceDomain,
} from '../../../utils/chartScales';
import { TouchMarker } from '../TouchMarker';
import { describeChart } from './describeChart';
import { type PlotRow, plotRows } from './plotRows';

const LABEL_SIZE = 11;
const WIDTH_PER_TICK = 75;

interface PricePlotProps {
  chart: PriceChart;
  /** The axis starts here or at the first deal, whichever is earlier. */
  firstDay: Day;
  lastDay: Day;
  peakManwon: number | undefined;
  peakLabel: string;
  focusId: string | undefined;
  touchedId: string | undefined;
  width: number;
  height: number;
  onTouch(dealId: string | undefined): void;
}

export const PricePlot = memo(function PricePlot({
  chart,
  firstDay,
  lastDay,
  peakManwon,
  peakLabel,
  focusId,
  touchedId,
  width,
  height,
  onTouch,
}: PricePlotProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const drawnAt = useRef(new WeakMap<ChartPoint, Position>());

  const rows = plotRows(chart, {
    firstDay,
    lastDay,
    focusId,
    mostTicks: Math.floor(width / WIDTH_PER_TICK),
    monthTemplate: t('complex.chart.monthTemplate'),
  });
  const peaks = peakManwon ? [peakManwon] : [];
  const prices = [...chart.points, ...chart.median].map(at => at.priceManwon);

  function renderDot({ x, y, dataIndex }: LineChartDotRenderProps<PlotRow>) {
    const deal = rows[dataIndex]?.deal;
    if (!deal) return null;
    drawnAt.current.set(deal, { x, y });
    return deal.id === focusId ? (
      <Circle
        cx={x}
        cy={y}
        r={6.5}
        fill={deal.isRecord ? colors.up : colors.accent}
        stroke={colors.surface}
        strokeWidth={2}
      />
    ) : (
      <Circle
        cx={x}
        cy={y}
        r={chart.points.length > 60 ? 2.4 : 3.4}
        fill={deal.direct ? 'none' : colors.chartDot}
        fillOpacity={0.7}
        stroke={deal.direct ? colors.chartDot : undefined}
        strokeWidth={1.2}
      />
    );
  }

  // The library selects by date alone, which confuses deals of one day.
  function selectNearest({ nativeEvent }: GestureResponderEvent) {
    const touch = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    const positionOf = (point: ChartPoint) => drawnAt.current.get(point);
    onTouch(nearestTo(touch, chart.points, positionOf, TOUCH_TARGET)?.id);
  }

  return (
    <>
      <LineChart
        data={rows}
        xKey="date"
        series={[
          { yKey: 'price', strokeOpacity: 0, dot: true },
          { yKey: 'median', color: colors.ink, strokeWidth: 2.2, dot: false },
        ]}
        width={width}
        height={height}
        accessibilityLabel={describeChart(chart, t, format)}
        theme={{
          background: colors.surface,
          plotBackground: colors.surface,
          grid: colors.line,
          mutedText: colors.muted,
          typography: { fontFamily: fonts.regular, axisLabelSize: LABEL_SIZE },
        }}
        curve="monotone"
        connectNulls
        decimation={false}
        legend={false}
        showHorizontalGridLines
        yDomain={priceDomain([...prices, ...peaks])}
        formatXLabel={(_date, index) => rows[index]?.label ?? ''}
        formatYLabel={formatAxisPrice}
        referenceLines={peaks.map(y => ({
          y,
          label: `${peakLabel} ${formatPrice(y)}`,
          labelColor: colors.muted,
          labelFontSize: LABEL_SIZE,
          labelPlacement: 'above',
          labelPosition: 'start',
          color: colors.faint,
          strokeDasharray: [4, 4],
        }))}
        renderDot={renderDot}
        selectedIndex={rows.findIndex(
          ({ deal }) => deal && deal.id === touchedId,
        )}
        renderActiveDot={({ x, y, value }) => (
          <TouchMarker
            x={x}
            y={y}
            label={formatPrice(value ?? 0)}
            chartWidth={width}
          />
        )}
      />
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectNearest}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
});
