import { describe, expect, test } from 'vitest';
import { darkTheme, lightTheme } from '../../app/src/styles/palettes.ts';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

// axe sees only the states on screen, and cannot judge text on a gradient.
describe.each([lightTheme, darkTheme])('dark: $dark', theme => {
  const { colors, headerGradient } = theme;
  const worst = (text, grounds) =>
    Math.min(...grounds.map(ground => contrast(text, ground)));

  test('ink is readable all over the header', () => {
    expect(worst(colors.ink, headerGradient)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['up', 'down', 'accent', 'mint', 'caution'])(
    '%s and muted text are readable on every ground that they meet',
    name => {
      const grounds = ['background', 'surface', 'fill', `${name}Soft`].map(
        ground => colors[ground],
      );
      expect(worst(colors[name], grounds)).toBeGreaterThanOrEqual(4.5);
      expect(worst(colors.muted, grounds)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
