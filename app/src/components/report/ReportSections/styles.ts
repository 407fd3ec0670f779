import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  smallPrint: { paddingTop: space.gutter },
});
