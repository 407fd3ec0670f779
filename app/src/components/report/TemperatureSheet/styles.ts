import { makeStyles, radius, space } from '../../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  formula: {
    overflow: 'hidden',
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
