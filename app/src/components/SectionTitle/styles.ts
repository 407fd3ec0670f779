import { StyleSheet } from 'react-native';
import { space } from '../../styles';

export const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingTop: space.gutter,
    paddingBottom: space.md,
  },
  title: { flexShrink: 1 },
});
