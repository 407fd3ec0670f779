import type { ReactNode } from 'react';
import { ReportPage } from '../components/report/ReportPage';
import { useReportPages } from '../hooks/useReportPages';
import type { StackProps } from '../navigation/routes';

/** A look into a district, which leaves the morning's region as it is. */
export function DistrictReportScreen({
  route,
}: StackProps<'DistrictReport'>): ReactNode {
  const { regionCode, date } = route.params;
  return <ReportPage pages={useReportPages(regionCode, date)} />;
}
