import { fonts, makeStyles, radius } from '../../styles';

export const useStyles = makeStyles(({ colors, shadow }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  none: {},
  surface: { backgroundColor: colors.surface, boxShadow: shadow },
  glass: { backgroundColor: colors.glass },
  disabled: { opacity: 0.3 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    fontFamily: fonts.bold,
    fontSize: 11,
  },
}));
