import {
  recordSharePercent,
  type TemperatureInputs,
  volumeChangePercent,
} from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '../../../i18n/format';
import { Icon, type IconName } from '../../Icon';
import { Text } from '../../Text';
import { styles } from './styles';

function comparisonOf(change: number | null) {
  if (change === null) return 'noAverage';
  if (change === 0) return 'level';
  return change > 0 ? 'above' : 'below';
}

const line = (icon: IconName, words: string) => (
  <View style={styles.line}>
    <Icon name={icon} size={18} />
    <Text variant="caption" style={styles.words}>
      {words}
    </Text>
  </View>
);

interface TemperatureInputLinesProps {
  inputs: TemperatureInputs;
}

export function TemperatureInputLines({
  inputs,
}: TemperatureInputLinesProps): ReactNode {
  const { t } = useTranslation();
  const change = volumeChangePercent(inputs);
  const volume = joinFacts(
    t('report.temperature.weekDeals', { count: inputs.weekDeals }),
    t(`report.temperature.${comparisonOf(change)}`, {
      percent: Math.abs(change ?? 0),
      weeks: inputs.baselineWeeks,
    }),
  );
  const records = t('report.temperature.recordShare', {
    percent: recordSharePercent(inputs),
    count: inputs.weekRecords,
  });
  return (
    <View style={styles.lines}>
      {line('swap-horizontal', volume)}
      {line('trending-up', records)}
    </View>
  );
}
