import type { Language } from './contracts/common.ts';

export const SIZE_BANDS = ['le60', '60to85', '85to135', 'gt135'] as const;
export type SizeBand = (typeof SIZE_BANDS)[number];

const M2_PER_PYEONG = 3.3058;

export function sizeBandOf(areaM2: number): SizeBand {
  if (areaM2 <= 60) return 'le60';
  if (areaM2 <= 85) return '60to85';
  return areaM2 <= 135 ? '85to135' : 'gt135';
}

/** Flats are of one size when their areas agree in whole m². */
export const sizeOf = (areaM2: number): number => Math.floor(areaM2);

/** Says 전용, or people take it for the larger supply size. */
export function formatArea(areaM2: number, language: Language): string {
  const pyeong = (areaM2 / M2_PER_PYEONG).toFixed(1);
  return language === 'ko'
    ? `전용 ${areaM2}㎡ (${pyeong}평)`
    : `Net ${areaM2}㎡ (${pyeong} pyeong)`;
}

export function formatFloor(floor: number, language: Language): string {
  if (floor < 0) return language === 'ko' ? `지하 ${-floor}층` : `B${-floor}`;
  return language === 'ko' ? `${floor}층` : `${floor}F`;
}
