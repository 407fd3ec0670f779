import { StyleSheet } from 'react-native';
import { space } from '../../styles';

export const styles = StyleSheet.create({
  evidence: { gap: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
  },
  facts: { flexShrink: 1 },
});
