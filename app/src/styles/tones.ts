import type { ColorName } from './palettes';
import { makeStyles } from './theme';

/** Pairs of text and ground that keep their contrast in both themes. */
export const TONES = {
  neutral: { text: 'muted', ground: 'fill' },
  plain: { text: 'ink', ground: 'surface' },
  up: { text: 'up', ground: 'upSoft' },
  down: { text: 'down', ground: 'downSoft' },
  accent: { text: 'accent', ground: 'accentSoft' },
  mint: { text: 'mint', ground: 'mintSoft' },
  caution: { text: 'caution', ground: 'cautionSoft' },
  glass: { text: 'ink', ground: 'glass' },
} satisfies Record<string, { text: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;

export const useToneGrounds = makeStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(TONES).map(([tone, { ground }]) => [
      tone,
      { backgroundColor: colors[ground] },
    ]),
  ),
);
