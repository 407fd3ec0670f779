import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { styles } from './styles';

interface SectionTitleProps {
  title: string;
  /** A count or a unit, in small type after the title. */
  note?: string;
}

export function SectionTitle({ title, note }: SectionTitleProps): ReactNode {
  return (
    <View style={styles.line}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
