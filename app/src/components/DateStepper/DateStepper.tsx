import type { Day } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useStyles } from './styles';

interface DateStepperProps {
  date: Day;
  /** Where each arrow leads; null disables it. */
  previousDate: Day | null;
  nextDate: Day | null;
  onChange(date: Day): void;
  /** The dark date tile of the gradient header, instead of a pill. */
  tile?: boolean;
}

export function DateStepper({
  date,
  previousDate,
  nextDate,
  onChange,
  tile,
}: DateStepperProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();

  const arrow = (side: 'left' | 'right', label: string, target: Day | null) => (
    <IconButton
      icon={`chevron-${side}`}
      color={tile ? 'onTile' : 'ink'}
      label={target ? `${label}, ${format.dayWithWeekday(target)}` : label}
      disabled={!target}
      onPress={() => target && onChange(target)}
    />
  );

  return (
    <View style={[styles.stepper, tile ? styles.tile : styles.pill]}>
      {arrow('left', t('common.previousDay'), previousDate)}
      <View
        accessible
        role="group"
        aria-label={format.dayWithWeekday(date)}
        style={[styles.date, !tile && styles.pillDate]}>
        {tile ? (
          <>
            <Text variant="tag" color="onTile" maxFontSizeMultiplier={1.3}>
              {format.monthName(date)}
            </Text>
            <Text variant="figure" color="onTile" maxFontSizeMultiplier={1.3}>
              {Number(date.slice(-2))}
            </Text>
          </>
        ) : (
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {format.day(date)}
          </Text>
        )}
      </View>
      {arrow('right', t('common.nextDay'), nextDate)}
    </View>
  );
}
