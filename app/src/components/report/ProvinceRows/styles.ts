import { makeStyles, space, TOUCH_TARGET } from '../../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  totals: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.fill,
  },
  action: { flexDirection: 'row', alignItems: 'center' },
}));
