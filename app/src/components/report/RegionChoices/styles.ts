import { makeStyles, space } from '../../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  columns: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  provinces: { width: '47%', backgroundColor: colors.background },
  districts: { width: '53%' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingVertical: space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.md,
  },
  open: { backgroundColor: colors.surface },
  label: { flex: 1 },
}));
