import { StyleSheet } from 'react-native';
import { createContext, useContext } from 'react';
import { lightTheme, type Theme } from './palettes';

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook that gives the current theme's styles, built once a theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();

  function stylesFor(theme: Theme): Styles {
    const styles = built.get(theme) ?? StyleSheet.create(describe(theme));
    built.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return stylesFor(useTheme());
  };
}
