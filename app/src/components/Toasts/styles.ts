import { makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors, shadow }) => ({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
    boxShadow: shadow,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
