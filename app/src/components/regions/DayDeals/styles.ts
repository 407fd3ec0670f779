import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  emptyBand: { paddingVertical: space.lg },
});
