const MANWON_PER_EOK = 10_000;

export const formatCount = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** 123000 reads "12억 3,000만", in every language. */
export function formatPrice(manwon: number): string {
  const eok = Math.floor(manwon / MANWON_PER_EOK);
  const rest = manwon % MANWON_PER_EOK;
  if (eok === 0) return `${formatCount(rest)}만`;
  return `${formatCount(eok)}억${rest ? ` ${formatCount(rest)}만` : ''}`;
}

interface PeakChange {
  direction: 'up' | 'down' | 'flat';
  /** Negative below the peak. */
  manwon: number;
  /** Negative below the peak; one decimal, halves away from zero. */
  percent: number;
}

export function peakChange(
  priceManwon: number,
  peakManwon: number,
): PeakChange {
  const manwon = priceManwon - peakManwon;
  if (manwon === 0) return { direction: 'flat', manwon, percent: 0 };
  const tenths = Math.round((Math.abs(manwon) * 1000) / peakManwon);
  return {
    direction: manwon > 0 ? 'up' : 'down',
    manwon,
    percent: (Math.sign(manwon) * tenths) / 10,
  };
}

const ARROWS = { up: '▲ ', down: '▼ ', flat: '' };

const unsignedPercent = ({ percent }: PeakChange): string =>
  `${Math.abs(percent).toFixed(1)}%`;

/** "▲ 5.0%" */
export const formatChangePercent = (change: PeakChange): string =>
  ARROWS[change.direction] + unsignedPercent(change);

/** "▲ 6,000만 · 5.0%" */
export const formatChange = (change: PeakChange): string =>
  `${ARROWS[change.direction]}${formatPrice(Math.abs(change.manwon))} · ${unsignedPercent(change)}`;
