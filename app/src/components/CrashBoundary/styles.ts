import { StyleSheet } from 'react-native';
import { space } from '../../styles';

export const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingTop: space.md },
});
