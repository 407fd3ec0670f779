import { StyleSheet } from 'react-native';
import { makeStyles, typography } from '../../styles';

export const styles = StyleSheet.create({
  ...typography,
  // A browser would otherwise keep a long word whole and let it overflow.
  base: { minWidth: 0 },
  centered: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});

export const useColorStyles = makeStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
