import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(({ colors, shadow }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.background,
    boxShadow: shadow,
  },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
  },
  underHero: { paddingTop: 0 },
}));
