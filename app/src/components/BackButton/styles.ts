import { StyleSheet } from 'react-native';
import { space } from '../../styles';

export const styles = StyleSheet.create({
  // Lines the chevron, not its target, up with the content below.
  onGutter: {
    flexDirection: 'row',
    marginLeft: -space.md,
    marginRight: -space.sm,
  },
});
