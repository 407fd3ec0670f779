import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  title: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
  },
  verdict: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingBottom: 6,
  },
  details: { gap: space.md, paddingTop: space.xs },
});
