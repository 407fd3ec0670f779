import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

interface MoreRowProps {
  label: string;
  icon?: IconName;
  busy?: boolean;
  onPress(): void;
}

/** The last row of a card whose list goes on. */
export function MoreRow({
  label,
  icon = 'chevron-down',
  busy,
  onPress,
}: MoreRowProps): ReactNode {
  return (
    <Touchable aria-busy={busy} onPress={() => onPress()} style={styles.row}>
      <Text variant="label" color="muted" centered style={styles.label}>
        {label}
      </Text>
      {busy ? (
        <ActivityIndicator aria-hidden size={18} />
      ) : (
        <Icon name={icon} size={18} color="muted" />
      )}
    </Touchable>
  );
}
