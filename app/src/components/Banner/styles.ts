import { StyleSheet } from 'react-native';
import { radius, space } from '../../styles';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 2 },
});
