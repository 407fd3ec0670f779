import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  option: {
    flex: 1,
    justifyContent: 'center',
    padding: space.xs,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.ink },
}));
