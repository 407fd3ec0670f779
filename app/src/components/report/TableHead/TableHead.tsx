import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  nextSort,
  type TableColumn,
  type TableSort,
} from '../../../utils/reportTable';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { FIGURE_GROWTH, TableLine } from '../TableLine';
import { styles } from './styles';

interface TableHeadProps {
  sort: TableSort;
  onSort(sort: TableSort): void;
}

export function TableHead({ sort, onSort }: TableHeadProps): ReactNode {
  const { t } = useTranslation();
  const order = t(
    `report.table.${sort.descending ? 'descending' : 'ascending'}`,
  );

  function heading(column: TableColumn) {
    const active = column === sort.column;
    const title = t(`report.table.${column}`);
    const label = t('report.table.sortBy', { column: title });
    return (
      <Touchable
        aria-label={active ? `${label}, ${order}` : label}
        onPress={() => onSort(nextSort(sort, column))}
        style={[styles.heading, column !== 'name' && styles.figure]}>
        <Text
          variant={active ? 'tag' : 'small'}
          color={active ? 'ink' : 'muted'}
          maxFontSizeMultiplier={FIGURE_GROWTH}>
          {title}
        </Text>
        {active && (
          <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={13} />
        )}
      </Touchable>
    );
  }

  return (
    <TableLine
      name={heading('name')}
      dealCount={heading('dealCount')}
      medianManwonPerM2={heading('medianManwonPerM2')}
      recordCount={heading('recordCount')}
    />
  );
}
