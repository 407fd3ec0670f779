import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  waiting: { opacity: 0.35, pointerEvents: 'none' },
  alerts: { marginTop: space.md },
});
