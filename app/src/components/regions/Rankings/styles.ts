import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: 0 },
});
