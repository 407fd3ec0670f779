import { StyleSheet } from 'react-native';
import { makeStyles, typography } from '../../styles';

export const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});

export const useColorStyles = makeStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
