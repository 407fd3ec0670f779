import { makeStyles, space, TOUCH_TARGET } from '../../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  row: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
