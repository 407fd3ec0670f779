import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.ink,
  },
}));
