import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  figure: { flexDirection: 'row-reverse' },
});
