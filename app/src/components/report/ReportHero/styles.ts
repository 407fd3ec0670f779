import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  title: { flex: 1, paddingTop: 2, marginBottom: -6 },
  stackedTitle: { paddingBottom: space.md },
  // As tall as the temperature, so that the page holds still when it arrives.
  loading: { height: 182, justifyContent: 'space-around' },
});
