import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../../styles';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  compact: { flexWrap: 'nowrap', paddingTop: space.sm },
  lead: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
  },
  titles: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
  },
  title: { flexShrink: 1 },
});
