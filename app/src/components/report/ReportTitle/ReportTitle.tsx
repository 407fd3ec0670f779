import type { Day } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useRegionNames } from '../../../hooks/useRegionNames';
import { useToday } from '../../../hooks/useToday';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { RegionPicker } from '../RegionPicker';

/** A word too long to sit beside the date tile in the largest type. */
const LONG_WORD = /[가-힣]{6}|\w{11}/;

interface ReportTitleProps {
  regionCode: string;
  date: Day | undefined;
  onPickRegion?(regionCode: string): void;
}

export function ReportTitle({
  regionCode,
  date,
  onPickRegion,
}: ReportTitleProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const region = useRegionNames().fullName(regionCode);

  function caption() {
    if (!date) return t('report.undated');
    if (date === today) return t('report.todays');
    return t('report.dated', { day: format.dayWithWeekday(date) });
  }

  const title = (
    <Text
      role="heading"
      variant={LONG_WORD.test(region) ? 'section' : 'title'}
      maxFontSizeMultiplier={1.2}>
      {region}
      {onPickRegion && <Icon name="chevron-down" size={24} />}
    </Text>
  );

  return (
    <>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {caption()}
      </Text>
      {onPickRegion ? (
        <RegionPicker regionCode={regionCode} onPick={onPickRegion}>
          {title}
        </RegionPicker>
      ) : (
        title
      )}
    </>
  );
}
