import { type Day, formatCount } from '@jipkkachi/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProvinceGroup } from '../../../utils/reportTable';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { AreaRow } from '../AreaRow';
import { TableFigure } from '../TableFigure';
import { FIGURE_GROWTH, TableLine } from '../TableLine';
import { useStyles } from './styles';

/** The nation has over two hundred rows, so a province starts folded. */
const FOLDED_ROWS = 3;

interface ProvinceRowsProps {
  group: ProvinceGroup;
  date: Day;
}

export function ProvinceRows({ group, date }: ProvinceRowsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { rows, name, dealCount, recordCount } = group;
  const folds = rows.length > FOLDED_ROWS;

  const action = t(`report.table.${open ? 'showFewer' : 'showAll'}`, {
    count: rows.length,
  });
  const deals = formatCount(dealCount);
  const records = formatCount(recordCount);
  const label = t('report.table.province', {
    name,
    figures: (folds ? [deals, action, records] : [deals, records]).join(', '),
  });
  const totals = (
    <TableLine
      name={<Text variant="label">{name}</Text>}
      dealCount={<TableFigure total>{deals}</TableFigure>}
      medianManwonPerM2={
        folds && (
          <View style={styles.action}>
            <Text
              variant="tag"
              color="accent"
              maxFontSizeMultiplier={FIGURE_GROWTH}>
              {action}
            </Text>
            <Icon
              name={open ? 'chevron-up' : 'chevron-down'}
              size={16}
              color="accent"
            />
          </View>
        )
      }
      recordCount={
        <TableFigure total color={recordCount > 0 ? 'up' : 'muted'}>
          {records}
        </TableFigure>
      }
    />
  );

  return (
    <>
      {folds ? (
        <Touchable
          aria-label={label}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.totals}>
          {totals}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.totals}>
          {totals}
        </View>
      )}
      {(open ? rows : rows.slice(0, FOLDED_ROWS)).map(row => (
        <AreaRow key={row.regionCode} row={row} date={date} />
      ))}
    </>
  );
}
