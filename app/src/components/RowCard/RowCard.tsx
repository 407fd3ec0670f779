import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from '../Card';
import { styles } from './styles';

interface RowCardProps {
  children: ReactNode;
}

/** A card of rows, with a line between each two. */
export function RowCard({ children }: RowCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
