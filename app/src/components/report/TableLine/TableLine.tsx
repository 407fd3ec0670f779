import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TableColumn } from '../../../utils/reportTable';
import { styles } from './styles';

type TableLineProps = Record<TableColumn, ReactNode>;

/** Three columns of figures fit a narrow phone up to this text size. */
export const FIGURE_GROWTH = 1.25;

/** The table's grid. A name too long for its column takes a line of its own. */
export function TableLine(cells: TableLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.name}>{cells.name}</View>
      <View style={styles.figures}>
        <View style={styles.deals}>{cells.dealCount}</View>
        <View style={styles.median}>{cells.medianManwonPerM2}</View>
        <View style={styles.records}>{cells.recordCount}</View>
      </View>
    </View>
  );
}
