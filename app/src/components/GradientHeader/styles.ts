import { makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ headerGradient }) => ({
  header: {
    overflow: 'hidden',
    marginHorizontal: -space.gutter,
    marginBottom: space.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: headerGradient[1],
  },
  content: { padding: space.gutter, paddingTop: space.lg },
}));
