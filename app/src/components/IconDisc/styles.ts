import { StyleSheet } from 'react-native';
import { radius } from '../../styles';

export const styles = StyleSheet.create({
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  large: { width: 76, height: 76 },
});
