import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStyles } from './styles';

interface CardSliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row of a virtualised list; together the slices look like a RowCard. */
export function CardSlice({
  first,
  last,
  children,
}: CardSliceProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider bold />}
      {children}
    </View>
  );
}
