import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  note: {
    marginTop: space.md,
    marginBottom: space.gutter,
    marginHorizontal: space.lg,
  },
});
