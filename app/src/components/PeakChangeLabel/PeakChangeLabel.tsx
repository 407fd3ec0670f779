import { formatChange, formatChangePercent, peakChange } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import type { TextVariant } from '../../styles';
import { TONES } from '../../styles/tones';
import { Tag } from '../Tag';
import { Text } from '../Text';

interface PeakChangeLabelProps {
  priceManwon: number;
  /** With no earlier peak, nothing is shown. */
  peakManwon: number | null;
  /** "▲ 6,000만 · 5.0%" instead of "▲ 5.0%". */
  withAmount?: boolean;
  /** A tag; otherwise it is text, which can lie within a line. */
  pill?: boolean;
  variant?: TextVariant;
}

export function PeakChangeLabel({
  priceManwon,
  peakManwon,
  withAmount,
  pill,
  variant = 'captionStrong',
}: PeakChangeLabelProps): ReactNode {
  if (peakManwon === null) return null;
  const change = peakChange(priceManwon, peakManwon);
  const label = (withAmount ? formatChange : formatChangePercent)(change);
  const tone = change.direction === 'flat' ? 'neutral' : change.direction;
  return pill ? (
    <Tag label={label} tone={tone} large />
  ) : (
    <Text variant={variant} color={TONES[tone].text}>
      {label}
    </Text>
  );
}
