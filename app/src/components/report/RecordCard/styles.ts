import { StyleSheet } from 'react-native';
import { space } from '../../../styles';

export const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    marginTop: -space.xs,
    marginBottom: space.xs,
  },
  divider: { marginVertical: 10 },
});
