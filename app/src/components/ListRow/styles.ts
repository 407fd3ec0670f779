import { StyleSheet } from 'react-native';
import { space } from '../../styles';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
  },
  // With large text the amount drops below the title instead of squeezing it.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: '46%', gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  footnote: { width: '100%', marginTop: -2 },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
});
