import type { Deal } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useFormat } from '../../../hooks/useFormat';
import { DealRow } from '../../DealRow';

interface ContractRowProps {
  deal: Deal;
  onPress(): void;
}

/** A deal within its own complex, where its date names it. */
export function ContractRow({ deal, onPress }: ContractRowProps): ReactNode {
  const format = useFormat();
  return (
    <DealRow
      deal={deal}
      title={format.date(deal.dealDate)}
      subtitle={format.flat(deal)}
      onPress={onPress}
    />
  );
}
