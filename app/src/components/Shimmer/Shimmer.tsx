import {
  type ComponentClass,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import { usePlatform } from '../../hooks/usePlatform';
import type { GradientProps } from '../../services/platform';
import { useTheme } from '../../styles';
import { styles } from './styles';

/** Saved content comes sooner, and must not queue behind an animation. */
const STILL_MS = 350;

interface ShimmerProps {
  width: number;
  height?: number;
  /** A still, see-through bar, for the gradient header. */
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
  const [moving, setMoving] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setMoving(true), STILL_MS);
    return () => clearTimeout(timer);
  }, []);

  const still = { width, height, backgroundColor: ground };
  if (glass || !moving) return <View style={[styles.bar, still]} />;
  return (
    <ShimmerPlaceholder
      // The library's types ask for a class, but it renders any component.
      LinearGradient={Gradient as ComponentClass<GradientProps>}
      width={width}
      height={height}
      isInteraction={false}
      shimmerColors={[ground, colors.surface, ground]}
      style={styles.bar}
    />
  );
}
