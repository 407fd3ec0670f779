import type { Deal } from '@jipkkachi/core';
import { useNavigation } from '@react-navigation/native';

/** Opens Complex detail on one deal. */
export function useOpenDeal(): (deal: Pick<Deal, 'id' | 'complexId'>) => void {
  const navigation = useNavigation();
  return ({ id, complexId }) =>
    navigation.navigate('Complex', { complexId, dealId: id });
}
