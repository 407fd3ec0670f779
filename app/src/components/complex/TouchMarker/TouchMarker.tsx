import type { ReactNode } from 'react';
import { Circle, Rect, Text } from 'react-native-svg';
import { fonts, useTheme } from '../../../styles';

const RING_RADIUS = 8;
const BUBBLE = { width: 96, height: 24, gap: 14 };

interface TouchMarkerProps {
  x: number;
  y: number;
  label: string;
  chartWidth: number;
}

/** Rings a point, and labels it where neither a thumb nor an edge hides it. */
export function TouchMarker({
  x,
  y,
  label,
  chartWidth,
}: TouchMarkerProps): ReactNode {
  const { colors } = useTheme();
  const { width, height, gap } = BUBBLE;
  const left = Math.max(0, Math.min(x - width / 2, chartWidth - width));
  const top = y > height + gap ? y - height - gap : y + gap;
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={RING_RADIUS}
        fill="none"
        stroke={colors.ink}
        strokeWidth={2}
      />
      <Rect
        x={left}
        y={top}
        width={width}
        height={height}
        rx={height / 2}
        fill={colors.ink}
      />
      <Text
        x={left + width / 2}
        y={top + 16}
        textAnchor="middle"
        fill={colors.onInk}
        fontFamily={fonts.semiBold}
        fontSize={12}>
        {label}
      </Text>
    </>
  );
}
