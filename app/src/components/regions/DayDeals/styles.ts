import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  summary: { marginBottom: space.md },
  emptyBand: { paddingVertical: space.lg },
});
