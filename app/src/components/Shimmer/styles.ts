import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  bar: { maxWidth: '100%', borderRadius: 7 },
});
