import { makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.surface,
  },
  dialog: { flexGrow: 1, flexShrink: 1 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.md,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.gutter, paddingTop: 0 },
}));
