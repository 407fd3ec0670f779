import { type EvidencedDeal, type Peak, sizeOf } from '@jipkkachi/core';

/** The band's earlier peak or, narrowed to one size, that size's own. */
export function comparedPeak(
  { cancelled, prevPeak, sameSizePeak }: EvidencedDeal,
  size: number | null,
): Peak | null {
  if (cancelled || !prevPeak) return null;
  return size === null || sizeOf(prevPeak.areaM2) === size
    ? prevPeak
    : sameSizePeak;
}
