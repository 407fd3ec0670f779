import { StyleSheet } from 'react-native';
import { space } from '../../styles';

export const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xl,
  },
  words: { width: '100%', maxWidth: 320, gap: space.sm },
});
