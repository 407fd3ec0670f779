import { makeStyles, radius, space } from '../../styles';

export const slide = {
  transitionProperty: 'transform',
  transitionDuration: 150,
} as const;

export const useStyles = makeStyles(({ colors }) => ({
  target: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  content: { flex: 1 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.faint,
  },
  on: { backgroundColor: colors.ink },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.onInk,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { transform: [{ translateX: 20 }] },
}));
