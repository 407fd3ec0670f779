import { makeStyles, space } from '../../../styles';

export const PLOT_HEIGHT = 220;

export const useStyles = makeStyles(({ colors }) => ({
  history: { marginTop: space.sm },
  // The chart brings margins of its own.
  plot: { height: PLOT_HEIGHT, marginLeft: -6, marginRight: -space.md },
  touched: {
    paddingHorizontal: space.md,
    borderRadius: space.md,
    backgroundColor: colors.accentSoft,
  },
}));
