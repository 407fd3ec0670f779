import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  note: { paddingTop: space.xs, paddingBottom: space.md },
});
