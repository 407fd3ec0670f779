import type { ReactNode } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName, TextVariant } from '../../styles';
import { cappedLineHeight, keepUnitsWithFigures } from './android';
import { styles, useColorStyles } from './styles';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  struck?: boolean;
}

/** Type that is large already grows less, so that a price keeps to one line. */
const GROWTH_LIMITS: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  display: 1.2,
  title: 1.3,
  figure: 1.5,
  section: 1.6,
};

export function Text({
  variant = 'body',
  color = 'ink',
  centered,
  struck,
  style,
  maxFontSizeMultiplier,
  children,
  ...rest
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const growthLimit = maxFontSizeMultiplier ?? GROWTH_LIMITS[variant] ?? 2;
  const isAndroid = Platform.OS === 'android';
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={growthLimit}
      style={[
        styles.base,
        styles[variant],
        isAndroid && cappedLineHeight(styles[variant].lineHeight, growthLimit),
        colorStyles[color],
        centered && styles.centered,
        struck && styles.struck,
        style,
      ]}
      {...rest}>
      {isAndroid ? keepUnitsWithFigures(children) : children}
    </NativeText>
  );
}
