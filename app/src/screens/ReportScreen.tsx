import { NATIONWIDE } from '@jipkkachi/core';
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
    navigation.setParams({ regionCode: undefined });
    // An older push must not undo the region picked since.
    if (pushedRegion === regionCode) showLatest();
    else
      navigation
        .getParent()
        ?.navigate('DistrictReport', { regionCode: pushedRegion });
  }, [pushedRegion, regionCode, navigation, showLatest]);

  const isRetired = pages.failure === 'notFound';
  useEffect(() => {
    if (isRetired) pickRegion(NATIONWIDE);
  }, [isRetired, pickRegion]);

  return (
    <ReportPage pages={pages} onPickRegion={pickRegion}>
      {!pages.pastDate && <FavoriteDealsToday />}
    </ReportPage>
  );
}
