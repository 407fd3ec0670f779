import { makeStyles, radius } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
