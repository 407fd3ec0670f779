import type { Day, LoadStatus } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import { whyNoReportToday } from '../../../utils/reportNotices';
import { Banner } from '../../Banner';

interface LoadNoticeProps {
  status: LoadStatus;
  /** The day whose deals are shown as the latest. */
  date: Day | null;
}

/** Says why today's deals are missing, or that they may be too few. */
export function LoadNotice({ status, date }: LoadNoticeProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const notice = whyNoReportToday(status, today);
  const hasFailed = notice === 'loadFailed';
  if (!notice || (date === today && !hasFailed)) return null;
  return (
    <Banner
      icon={hasFailed ? 'alert-outline' : 'calendar-blank-outline'}
      tone={hasFailed ? 'caution' : 'accent'}
      title={t(`report.notices.${notice}.title`)}
    />
  );
}
