import type { ComponentClass, ReactNode } from 'react';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import { usePlatform } from '../../hooks/usePlatform';
import type { GradientProps } from '../../services/platform';
import { useTheme } from '../../styles';
import { styles } from './styles';

interface ShimmerProps {
  width: number;
  height?: number;
  /** For a bar that lies on the gradient header. */
  glass?: boolean;
}

export function Shimmer({
  width,
  height = 14,
  glass,
}: ShimmerProps): ReactNode {
  const { Gradient } = usePlatform();
  const { colors } = useTheme();
  const ground = glass ? colors.glass : colors.fill;
  return (
    <ShimmerPlaceholder
      // The library's types ask for a class, but it renders any component.
      LinearGradient={Gradient as ComponentClass<GradientProps>}
      width={width}
      height={height}
      isInteraction={false}
      shimmerColors={[ground, glass ? ground : colors.surface, ground]}
      style={styles.bar}
    />
  );
}
