import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GradientProps } from '../../../app/src/services/platform.ts';

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });

export function SvgGradient({
  colors,
  start,
  end,
  locations,
  style,
  children,
}: GradientProps): ReactNode {
  const id = useId();
  return (
    <View style={[styles.clipped, style]}>
      <svg aria-hidden width="100%" height="100%" className="system-gradient">
        <linearGradient id={id} x1={start.x} y1={start.y} x2={end.x} y2={end.y}>
          {colors.map((color, index) => (
            <stop
              key={index}
              offset={locations?.[index] ?? index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </linearGradient>
        <rect width="100%" height="100%" fill={`url(#${id})`} />
      </svg>
      {children}
    </View>
  );
}
