import { makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors, shadow }) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
}));
