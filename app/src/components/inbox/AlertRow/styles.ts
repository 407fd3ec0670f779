import { makeStyles, radius, space } from '../../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2, marginLeft: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  unread: { backgroundColor: colors.up },
}));
