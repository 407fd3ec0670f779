import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { Chip } from '../../Chip';
import { styles } from './styles';

/** A chip that starts further right may be off a small phone's screen. */
const SURELY_VISIBLE_X = 200;

interface ChipRowProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One line of choices that scrolls sideways, and opens on the chosen one. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChipRowProps<Value>): ReactNode {
  const row = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    row.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - SURELY_VISIBLE_X),
      animated: false,
    });
  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <View key={option.label} onLayout={selected ? reveal : undefined}>
            <Chip
              label={option.label}
              selected={selected}
              onPress={() => onChange(option.value)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}
