import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import { useTheme } from '../../styles';
import { StatusBarSpace } from '../StatusBarSpace';
import { useStyles } from './styles';

const BOTTOM_LEFT = { x: 0.1, y: 1 };
const TOP_RIGHT = { x: 0.95, y: 0 };
const STOPS = [0, 0.42, 0.74, 1];

interface GradientHeaderProps {
  children: ReactNode;
}

export function GradientHeader({ children }: GradientHeaderProps): ReactNode {
  const { Gradient } = usePlatform();
  const { headerGradient } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Gradient
        colors={headerGradient}
        locations={STOPS}
        start={BOTTOM_LEFT}
        end={TOP_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      <StatusBarSpace />
      <View style={styles.content}>{children}</View>
    </View>
  );
}
