import { makeStyles, space } from '../../../styles';

const SWITCH_CLEARANCE = 60;

export const useStyles = makeStyles(({ colors }) => ({
  card: { paddingTop: space.md, paddingBottom: 0 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    minHeight: 32,
    marginBottom: 2,
    paddingRight: SWITCH_CLEARANCE,
  },
  shrinking: { flexShrink: 1 },
  switch: { position: 'absolute', top: 6, right: space.lg },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginTop: space.sm,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.md,
    marginTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  place: { flexGrow: 1, flexBasis: '40%', paddingVertical: space.sm },
  options: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingVertical: space.sm,
  },
  sizes: { flexShrink: 1, textAlign: 'right' },
}));
