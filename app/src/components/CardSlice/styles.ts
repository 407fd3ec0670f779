import { makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors, shadow }) => ({
  slice: { paddingHorizontal: space.lg, backgroundColor: colors.surface },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: shadow,
  },
}));
