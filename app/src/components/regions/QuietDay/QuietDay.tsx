import type { Day, RegionDay } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { whyNoReportToday } from '../../../utils/reportNotices';
import { EmptyState } from '../../EmptyState';

interface QuietDayProps {
  day: RegionDay;
  onChangeDate(date: Day): void;
}

export function QuietDay({ day, onChangeDate }: QuietDayProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const cause = whyNoReportToday(day.today, day.date) ?? 'nothingFiled';
  const busyDay = day.previousDate ?? day.nextDate;
  return (
    <EmptyState
      icon="calendar-blank-outline"
      tone={cause === 'loadFailed' ? 'caution' : 'accent'}
      title={
        cause === 'nothingFiled'
          ? t('regions.quiet.title', { day: format.day(day.date) })
          : t(`report.notices.${cause}.title`)
      }
      {...(busyDay
        ? {
            action: {
              label: t('regions.quiet.goTo', { day: format.day(busyDay) }),
              onPress: () => onChangeDate(busyDay),
            },
          }
        : { message: t('regions.quiet.never') })}
    />
  );
}
