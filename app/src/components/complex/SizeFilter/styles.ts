import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  filter: { gap: 2, marginTop: -space.xs, marginBottom: space.sm },
});
