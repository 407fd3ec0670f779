import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface UnderlineToggleProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function UnderlineToggle<Value extends string>({
  options,
  value,
  onChange,
}: UnderlineToggleProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.option, selected && styles.selected]}>
            <Text variant="label" color={selected ? 'ink' : 'muted'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
