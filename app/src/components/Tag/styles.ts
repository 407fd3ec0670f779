import { StyleSheet } from 'react-native';
import { radius, space } from '../../styles';

export const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
  large: { paddingHorizontal: 10, paddingVertical: space.xs },
});
