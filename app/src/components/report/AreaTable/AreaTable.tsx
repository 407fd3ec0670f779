import {
  FIRM_MEDIAN_DEALS,
  isDistrictCode,
  NATIONWIDE,
  type Report,
} from '@jipkkachi/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegionNames } from '../../../hooks/useRegionNames';
import {
  groupByProvince,
  isThin,
  sortRows,
  tableRows,
  type TableSort,
} from '../../../utils/reportTable';
import { Card } from '../../Card';
import { SectionTitle } from '../../SectionTitle';
import { AreaRow } from '../AreaRow';
import { ProvinceRows } from '../ProvinceRows';
import { TableHead } from '../TableHead';
import { styles } from './styles';

const BUSIEST_FIRST: TableSort = { column: 'dealCount', descending: true };

interface AreaTableProps {
  report: Report;
}

export function AreaTable({ report }: AreaTableProps): ReactNode {
  const { t } = useTranslation();
  const names = useRegionNames();
  const [sort, setSort] = useState(BUSIEST_FIRST);
  const { regionCode, date } = report;
  const rows = tableRows(report, names);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionTitle
        title={t(
          `report.table.${isDistrictCode(regionCode) ? 'byDong' : 'byDistrict'}`,
        )}
        note={
          rows.some(isThin)
            ? t('report.table.thinNote', { needed: FIRM_MEDIAN_DEALS })
            : undefined
        }
      />
      <Card style={styles.table}>
        <TableHead sort={sort} onSort={setSort} />
        {regionCode === NATIONWIDE
          ? groupByProvince(rows, sort, names).map(group => (
              <ProvinceRows key={group.code} group={group} date={date} />
            ))
          : sortRows(rows, sort).map(row => (
              <AreaRow key={row.regionCode ?? row.name} row={row} date={date} />
            ))}
      </Card>
    </>
  );
}
