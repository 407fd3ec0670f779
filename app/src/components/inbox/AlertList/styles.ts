import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  wholePage: { flexGrow: 1 },
  day: { paddingBottom: space.md },
  apart: { paddingTop: space.gutter },
});
