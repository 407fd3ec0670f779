import {
  fonts,
  makeStyles,
  radius,
  space,
  TOUCH_TARGET,
} from '../../../styles';

export const useStyles = makeStyles(({ colors, shadow }) => ({
  field: {
    justifyContent: 'center',
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
  },
  input: {
    minHeight: 48,
    paddingHorizontal: TOUCH_TARGET,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadow,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
}));
