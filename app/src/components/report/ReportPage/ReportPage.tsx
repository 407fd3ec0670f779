import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useRegionNames } from '../../../hooks/useRegionNames';
import type { ReportPages } from '../../../hooks/useReportPages';
import { EmptyState } from '../../EmptyState';
import { ResourceStatus } from '../../ResourceStatus';
import { Screen } from '../../Screen';
import { ScreenHeader } from '../../ScreenHeader';
import { Tag } from '../../Tag';
import { ReportHero } from '../ReportHero';
import { ReportSections } from '../ReportSections';
import { ReportTotals } from '../ReportTotals';

interface ReportPageProps {
  pages: ReportPages;
  /** Without it the page is a stacked one, with a way back. */
  onPickRegion?(regionCode: string): void;
  /** Goes above the report's own sections. */
  children?: ReactNode;
}

export function ReportPage({
  pages,
  onPickRegion,
  children,
}: ReportPageProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const region = useRegionNames().fullName(pages.regionCode);
  const { report, refresh } = pages;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen
      scrollRef={scrollRef}
      hero={<ReportHero pages={pages} onPickRegion={onPickRegion} />}
      header={
        <ScreenHeader title={region} back={!onPickRegion} compact>
          {report && <Tag label={format.shortDate(report.date)} large />}
        </ScreenHeader>
      }
      onRefresh={refresh}>
      <ResourceStatus resource={pages} />
      {report && <ReportTotals report={report} />}
      {!pages.isLoading && children}
      {report && <ReportSections report={report} />}
      {pages.noReport && (
        <EmptyState
          icon="weather-sunset-up"
          title={t('report.none.title')}
          message={t('report.none.message')}
        />
      )}
    </Screen>
  );
}
