import {
  BASELINE_WEEKS,
  FIRM_WEEK_DEALS,
  type TemperatureInputs,
} from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import { TemperatureInputLines } from '../TemperatureInputLines';
import { useStyles } from './styles';

interface TemperatureSheetProps {
  inputs: TemperatureInputs;
  visible: boolean;
  onClose(): void;
}

export function TemperatureSheet({
  inputs,
  ...sheet
}: TemperatureSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet title={t('report.temperature.title')} {...sheet}>
      <Text>{t('report.temperature.about')}</Text>
      <Text variant="label" style={styles.formula}>
        {t('report.temperature.formula')}
      </Text>
      <TemperatureInputLines inputs={inputs} />
      {inputs.baselineWeeks < BASELINE_WEEKS && (
        <Text variant="caption" color="caution">
          {t('report.temperature.fewWeeks', {
            weeks: inputs.baselineWeeks,
            needed: BASELINE_WEEKS,
          })}
        </Text>
      )}
      {inputs.weekDeals < FIRM_WEEK_DEALS && (
        <Text variant="caption" color="caution">
          {t('report.temperature.fewDeals', { needed: FIRM_WEEK_DEALS })}
        </Text>
      )}
    </Sheet>
  );
}
