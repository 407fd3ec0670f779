import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { makeStyles, space } from '../../../styles';

export const TRACK = 10;
export const KNOB = 24;

export const knobAt = (percent: number): ViewStyle => ({ left: `${percent}%` });

export const spanOf = (from: number, to: number): TextStyle => ({
  width: `${to - from}%`,
});

export const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: TRACK,
    marginVertical: space.sm,
    borderRadius: TRACK / 2,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
  fill: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderRadius: TRACK / 2,
  },
  ticks: { position: 'absolute' },
  knob: {
    position: 'absolute',
    top: (TRACK - KNOB) / 2,
    marginLeft: -KNOB / 2,
    width: KNOB,
  },
  words: { flexDirection: 'row', paddingTop: 2 },
}));
