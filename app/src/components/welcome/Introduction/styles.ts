import { makeStyles, space } from '../../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  hero: { gap: space.xs, paddingTop: space.xl, paddingBottom: space.md },
}));
