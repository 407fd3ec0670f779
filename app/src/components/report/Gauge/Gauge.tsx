import { TEMPERATURE_STEPS, temperatureLabel } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { usePlatform } from '../../../hooks/usePlatform';
import { useTheme } from '../../../styles';
import { Text } from '../../Text';
import { knobAt, KNOB, spanOf, TRACK, useStyles } from './styles';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };
const STARTS = Object.values(TEMPERATURE_STEPS);

interface GaugeProps {
  temperature: number;
}

export function Gauge({ temperature }: GaugeProps): ReactNode {
  const { t } = useTranslation();
  const { Gradient } = usePlatform();
  const { colors, gaugeGradient } = useTheme();
  const styles = useStyles();
  const wordFor = (value: number) =>
    t(`report.temperature.${temperatureLabel(value)}`);

  return (
    <View
      accessible
      role="meter"
      aria-label={t('report.temperature.title')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={temperature}
      aria-valuetext={`${temperature}, ${wordFor(temperature)}`}>
      <View style={styles.track}>
        <Gradient
          colors={gaugeGradient}
          start={LEFT}
          end={RIGHT}
          style={styles.fill}
        />
        <Svg width="100%" height={TRACK} style={styles.ticks}>
          {STARTS.slice(1).map(start => (
            <Line
              key={start}
              x1={`${start}%`}
              x2={`${start}%`}
              y2={TRACK}
              stroke={colors.surface}
              strokeWidth={2}
            />
          ))}
        </Svg>
        <View style={[styles.knob, knobAt(temperature)]}>
          <Svg width={KNOB} height={KNOB}>
            <Circle cx="50%" cy="50%" r={KNOB / 2} fill={colors.surface} />
            <Circle cx="50%" cy="50%" r={KNOB / 2 - 3} fill={colors.ink} />
          </Svg>
        </View>
      </View>
      <View style={styles.words}>
        {STARTS.map((start, index) => (
          <Text
            key={start}
            variant={wordFor(start) === wordFor(temperature) ? 'tag' : 'small'}
            centered
            maxFontSizeMultiplier={1.4}
            style={spanOf(start, STARTS[index + 1] ?? 100)}>
            {wordFor(start)}
          </Text>
        ))}
      </View>
    </View>
  );
}
