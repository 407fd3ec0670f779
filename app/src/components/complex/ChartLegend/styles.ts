import { makeStyles, radius, space } from '../../../styles';

const mark = { width: 9, height: 9, borderRadius: radius.pill };

export const useStyles = makeStyles(({ colors }) => ({
  legend: {
    gap: 6,
    marginTop: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  entry: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  label: { flexShrink: 1 },
  line: { ...mark, width: 14, height: 3, backgroundColor: colors.ink },
  dot: { ...mark, backgroundColor: colors.chartDot },
  ring: { ...mark, borderWidth: 1.5, borderColor: colors.chartDot },
}));
