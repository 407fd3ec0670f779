import { makeStyles, space } from '../../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  deal: { gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  words: { flexShrink: 1 },
  evidence: {
    marginTop: space.sm,
    padding: space.md,
    borderRadius: space.md,
    backgroundColor: colors.background,
  },
}));
