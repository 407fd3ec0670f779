import type { Report } from '@jipkkachi/core';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../Text';
import { AreaTable } from '../AreaTable';
import { Corrections } from '../Corrections';
import { TopRecords } from '../TopRecords';
import { styles } from './styles';

const CARDS_ON_FIRST_SCREEN = 1;

interface ReportSectionsProps {
  report: Report;
}

export const ReportSections = memo(function ReportSections({
  report,
}: ReportSectionsProps) {
  // What lies below the first screen is drawn once that has been painted.
  const painted = useDeferredValue(true, false);
  const { t } = useTranslation();
  return (
    <>
      <TopRecords
        records={report.topRecords}
        limit={painted ? undefined : CARDS_ON_FIRST_SCREEN}
      />
      {painted && (
        <>
          <Corrections report={report} />
          <AreaTable report={report} />
          <Text variant="small" color="muted" style={styles.smallPrint}>
            {t('report.smallPrint')}
            {'\n'}
            {t('report.source')}
          </Text>
        </>
      )}
    </>
  );
});
