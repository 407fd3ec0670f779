import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Theme } from './palettes';
import { fonts } from './tokens';

const face = (fontFamily: string) =>
  ({ fontFamily, fontWeight: 'normal' }) as const;

export function paperTheme({ dark, colors }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({
      config: { ...face(fonts.regular), letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.ink,
      onPrimary: colors.onInk,
      primaryContainer: colors.fill,
      onPrimaryContainer: colors.ink,
      secondary: colors.muted,
      onSecondary: colors.onInk,
      secondaryContainer: colors.fill,
      onSecondaryContainer: colors.ink,
      background: colors.background,
      onBackground: colors.ink,
      surface: colors.surface,
      onSurface: colors.ink,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.muted,
      outline: colors.faint,
      outlineVariant: colors.line,
      error: colors.up,
      onError: colors.onInk,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const navigationTheme = ({ dark, colors }: Theme): NavigationTheme => ({
  dark,
  colors: {
    primary: colors.ink,
    background: colors.background,
    card: colors.surface,
    text: colors.ink,
    border: colors.line,
    notification: colors.up,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.semiBold),
    bold: face(fonts.bold),
    heavy: face(fonts.bold),
  },
});
