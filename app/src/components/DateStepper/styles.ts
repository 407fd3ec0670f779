import { makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tile: {
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.tile,
  },
  // The arrows' targets reach under the date, which keeps the control narrow.
  date: {
    alignItems: 'center',
    minWidth: 30,
    marginHorizontal: -space.sm,
    pointerEvents: 'none',
  },
  pillDate: { minWidth: 62 },
}));
