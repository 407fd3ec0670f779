import { StyleSheet } from 'react-native';
import { typography } from '../../styles';

export const styles = StyleSheet.create({
  button: { borderRadius: 14 },
  content: { minHeight: 48 },
  label: typography.strong,
});
