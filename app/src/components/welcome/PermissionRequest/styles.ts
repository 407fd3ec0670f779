import { makeStyles, space } from '../../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  footer: {
    gap: space.md,
    padding: space.gutter,
    paddingTop: space.md,
    backgroundColor: colors.background,
  },
}));
