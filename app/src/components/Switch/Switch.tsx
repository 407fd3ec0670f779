import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Touchable } from '../Touchable';
import { slide, useStyles } from './styles';

interface SwitchProps {
  /** What a screen reader calls it. */
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  /** Shown before the track, and part of the same target. */
  children?: ReactNode;
}

export function Switch({
  label,
  hint,
  value,
  onChange,
  disabled,
  children,
}: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}>
      {children ? <View style={styles.content}>{children}</View> : null}
      <View
        style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]} />
      </View>
    </Touchable>
  );
}
