import type { ReactNode } from 'react';
import type { ColorName } from '../../../styles';
import { Text } from '../../Text';
import { FIGURE_GROWTH } from '../TableLine';
import { styles } from './styles';

interface TableFigureProps {
  color?: ColorName;
  total?: boolean;
  children: ReactNode;
}

export function TableFigure({ total, ...text }: TableFigureProps): ReactNode {
  return (
    <Text
      variant={total ? 'label' : 'body'}
      maxFontSizeMultiplier={FIGURE_GROWTH}
      style={styles.figure}
      {...text}
    />
  );
}
