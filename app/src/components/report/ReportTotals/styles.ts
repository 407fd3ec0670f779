import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  total: { flexGrow: 1, minWidth: '47.5%', gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center' },
});
