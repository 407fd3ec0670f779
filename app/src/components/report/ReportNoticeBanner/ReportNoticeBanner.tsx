import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../styles/tones';
import type { ReportNotice } from '../../../utils/reportNotices';
import { Banner } from '../../Banner';
import type { IconName } from '../../Icon';

const LOOKS: Record<ReportNotice, { icon: IconName; tone: Tone }> = {
  notLoaded: { icon: 'clock-outline', tone: 'plain' },
  nothingFiled: { icon: 'calendar-blank-outline', tone: 'plain' },
  loadFailed: { icon: 'alert-outline', tone: 'caution' },
  wasPartial: { icon: 'alert-outline', tone: 'caution' },
};

interface ReportNoticeBannerProps {
  notice: ReportNotice;
  /** For when no report follows, to which the message could refer. */
  titleOnly?: boolean;
}

export function ReportNoticeBanner({
  notice,
  titleOnly,
}: ReportNoticeBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      {...LOOKS[notice]}
      title={t(`report.notices.${notice}.title`)}
      message={titleOnly ? undefined : t(`report.notices.${notice}.message`)}
    />
  );
}
