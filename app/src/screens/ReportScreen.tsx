import { type ReactNode, useEffect } from 'react';
import { FavoriteDealsToday } from '../components/favorites/FavoriteDealsToday';
import { ReportPage } from '../components/report/ReportPage';
import { useReportPages } from '../hooks/useReportPages';
import { useReportRegion } from '../hooks/useReportRegion';
import type { TabProps } from '../navigation/routes';

export function ReportScreen({
  route,
  navigation,
}: TabProps<'Report'>): ReactNode {
  const [regionCode, pickRegion] = useReportRegion();
  const pages = useReportPages(regionCode);

  const pushedRegion = route.params?.regionCode;
  const { showLatest } = pages;
  useEffect(() => {
    if (!pushedRegion) return;
    pickRegion(pushedRegion);
    showLatest();
    navigation.setParams({ regionCode: undefined });
  }, [pushedRegion, navigation, pickRegion, showLatest]);

  return (
    <ReportPage pages={pages} onPickRegion={pickRegion}>
      {!pages.pastDate && <FavoriteDealsToday />}
    </ReportPage>
  );
}
