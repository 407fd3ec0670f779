import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ReportPages } from '../../../hooks/useReportPages';
import { useToday } from '../../../hooks/useToday';
import { reportNotices, whyNoReportToday } from '../../../utils/reportNotices';
import { BackButton } from '../../BackButton';
import { DateStepper } from '../../DateStepper';
import { GradientHeader } from '../../GradientHeader';
import { Shimmer } from '../../Shimmer';
import { ReportNoticeBanner } from '../ReportNoticeBanner';
import { ReportTitle } from '../ReportTitle';
import { Temperature } from '../Temperature';
import { styles } from './styles';

interface ReportHeroProps {
  pages: ReportPages;
  onPickRegion?(regionCode: string): void;
}

export function ReportHero({
  pages,
  onPickRegion,
}: ReportHeroProps): ReactNode {
  const today = useToday();
  const { regionCode, report, noReport, latestDate = null } = pages;
  const date = report?.date ?? pages.pastDate;
  const whyNone = noReport && whyNoReportToday(noReport.today, today);

  return (
    <GradientHeader>
      <View style={styles.top}>
        <View style={styles.title}>
          {onPickRegion ? (
            <ReportTitle
              regionCode={regionCode}
              date={date}
              onPickRegion={onPickRegion}
            />
          ) : (
            <BackButton />
          )}
        </View>
        {date && (
          <DateStepper
            tile
            date={date}
            previousDate={report?.previousDate ?? null}
            nextDate={report ? report.nextDate : latestDate}
            onChange={pages.stepTo}
          />
        )}
      </View>
      {!onPickRegion && (
        <View style={styles.stackedTitle}>
          <ReportTitle regionCode={regionCode} date={date} />
        </View>
      )}
      {whyNone && <ReportNoticeBanner notice={whyNone} titleOnly />}
      {report &&
        reportNotices(report, today).map(notice => (
          <ReportNoticeBanner key={notice} notice={notice} />
        ))}
      {report && <Temperature report={report} />}
      {pages.isLoading && (
        <View style={styles.loading}>
          <Shimmer glass width={150} height={60} />
          <Shimmer glass width={400} height={12} />
          <Shimmer glass width={240} height={36} />
        </View>
      )}
    </GradientHeader>
  );
}
