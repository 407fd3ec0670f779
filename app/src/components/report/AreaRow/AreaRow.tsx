import {
  type Day,
  FIRM_MEDIAN_DEALS,
  formatCount,
  formatPrice,
} from '@jipkkachi/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isThin, type TableRow } from '../../../utils/reportTable';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { TableFigure } from '../TableFigure';
import { TableLine } from '../TableLine';
import { useStyles } from './styles';

interface AreaRowProps {
  row: TableRow;
  /** A district's row opens its report of this day. */
  date: Day;
}

export function AreaRow({ row, date }: AreaRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { name, regionCode, recordCount } = row;
  const deals = formatCount(row.dealCount);
  const records = formatCount(recordCount);
  const median = formatPrice(row.medianManwonPerM2);
  const thin = isThin(row);

  const label = t(`report.table.${thin ? 'thinRow' : 'row'}`, {
    name,
    figures: [deals, median, records].join(', '),
    needed: FIRM_MEDIAN_DEALS,
  });
  const line = (
    <TableLine
      name={<Text>{name}</Text>}
      dealCount={<TableFigure>{deals}</TableFigure>}
      medianManwonPerM2={
        <TableFigure color={thin ? 'muted' : 'ink'}>
          {thin ? `*${median}` : median}
        </TableFigure>
      }
      recordCount={
        <TableFigure color={recordCount > 0 ? 'up' : 'muted'}>
          {records}
        </TableFigure>
      }
    />
  );

  return regionCode ? (
    <Touchable
      aria-label={label}
      onPress={() =>
        navigation.navigate('DistrictReport', { regionCode, date })
      }
      style={styles.row}>
      {line}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {line}
    </View>
  );
}
