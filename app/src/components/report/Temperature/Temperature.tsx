import { type Report, temperatureLabel } from '@jipkkachi/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../Icon';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { Gauge } from '../Gauge';
import { ShareButton } from '../ShareButton';
import { TemperatureInputLines } from '../TemperatureInputLines';
import { TemperatureSheet } from '../TemperatureSheet';
import { styles } from './styles';

interface TemperatureProps {
  report: Report;
}

export function Temperature({ report }: TemperatureProps): ReactNode {
  const { t } = useTranslation();
  const [explaining, setExplaining] = useState(false);
  const { temperature, temperatureInputs, provisional } = report;
  return (
    <View>
      <Touchable
        aria-label={t('report.temperature.explain')}
        onPress={() => setExplaining(true)}
        style={styles.title}>
        <Text variant="label">{t('report.temperature.title')}</Text>
        <Icon name="information-outline" size={17} />
      </Touchable>
      <View style={styles.line}>
        <View style={styles.reading}>
          <Text variant="hero">{temperature}</Text>
          <View style={styles.verdict}>
            <Text variant="section">
              {t(`report.temperature.${temperatureLabel(temperature)}`)}
            </Text>
            {provisional && (
              <Tag label={t('report.temperature.provisional')} tone="glass" />
            )}
          </View>
        </View>
        <ShareButton report={report} />
      </View>
      <View style={styles.details}>
        <Gauge temperature={temperature} />
        <TemperatureInputLines inputs={temperatureInputs} />
      </View>
      <TemperatureSheet
        inputs={temperatureInputs}
        visible={explaining}
        onClose={() => setExplaining(false)}
      />
    </View>
  );
}
