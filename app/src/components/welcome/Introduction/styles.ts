import { makeStyles, space } from '../../../styles';

export const useStyles = makeStyles(({ colors, shadow }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  icon: {
    width: 104,
    height: 104,
    marginBottom: space.lg,
    borderRadius: 24,
    boxShadow: shadow,
  },
  hero: { gap: space.xs, paddingTop: space.xl, paddingBottom: space.md },
}));
