import { Children, type ReactNode } from 'react';
import { PixelRatio, type TextStyle } from 'react-native';

const WORD_JOINER = '\u2060';

/** Android breaks Korean anywhere, even between "3,000" and "만". */
export const keepUnitsWithFigures = (children: ReactNode): ReactNode =>
  Children.map(children, child =>
    typeof child === 'string'
      ? child.replace(/\d(?=[가-힣㎡])/g, `$&${WORD_JOINER}`)
      : child,
  );

/** Android caps the growth of large text, but not that of its line height. */
export const cappedLineHeight = (
  lineHeight: number,
  growthLimit: number,
): TextStyle => ({
  lineHeight: lineHeight * Math.min(1, growthLimit / PixelRatio.getFontScale()),
});
