import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface ChipProps {
  label: string;
  onPress(): void;
  /** One of several, any of several, or a plain action. */
  role?: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  selected = false,
  disabled,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && styles.disabled]}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={selected ? 'onInk' : 'ink'} centered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
