import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from '../BackButton';
import { Text } from '../Text';
import { styles } from './styles';

interface ScreenHeaderProps {
  title: string;
  /** In small type after the title, such as "3/50". */
  note?: string;
  back?: boolean;
  /** One line of smaller type, for the bar that stands in for a hero. */
  compact?: boolean;
  /** The controls on the right. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  note,
  back,
  compact,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={[styles.header, compact && styles.compact]}>
      <View style={styles.lead}>
        {back && <BackButton />}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={compact ? 'section' : 'title'}
            numberOfLines={compact ? 1 : undefined}
            style={styles.title}>
            {title}
          </Text>
          {note ? <Text color="muted">{note}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
