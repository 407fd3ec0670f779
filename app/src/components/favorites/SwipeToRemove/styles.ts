import { makeStyles, radius, space } from '../../../styles';

export const ACTION_WIDTH = 96;

export const useStyles = makeStyles(({ colors }) => ({
  container: { overflow: 'visible', marginBottom: space.md },
  action: {
    flex: 1,
    // Or its red would fringe the card's corners.
    margin: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.up,
  },
  icon: { width: ACTION_WIDTH, alignItems: 'center' },
}));
