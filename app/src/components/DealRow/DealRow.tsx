import { type Deal, formatPrice } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useOpenDeal } from '../../hooks/useOpenDeal';
import { joinFacts } from '../../i18n/format';
import { DealTags } from '../DealTags';
import { ListRow } from '../ListRow';
import { PeakChangeLabel } from '../PeakChangeLabel';
import { Text } from '../Text';

interface DealRowProps {
  deal: Deal;
  /** By default, the complex's name. */
  title?: string;
  /** By default, the area, the floor and the contract date. */
  subtitle?: ReactNode;
  footnote?: string;
  leading?: ReactNode;
  /** By default, opens Complex detail on this deal. */
  onPress?(): void;
}

export function DealRow({
  deal,
  title = deal.complexName,
  subtitle,
  footnote,
  leading,
  onPress,
}: DealRowProps): ReactNode {
  const format = useFormat();
  const openDeal = useOpenDeal();
  const { cancelled, priceManwon, prevPeakManwon } = deal;
  return (
    <ListRow
      title={title}
      tags={<DealTags deal={deal} />}
      subtitle={
        subtitle ??
        joinFacts(format.flat(deal), format.shortDate(deal.dealDate))
      }
      footnote={footnote}
      leading={leading}
      trailing={
        <>
          <Text
            variant="strong"
            color={cancelled ? 'muted' : 'ink'}
            struck={cancelled}>
            {formatPrice(priceManwon)}
          </Text>
          <PeakChangeLabel
            priceManwon={priceManwon}
            peakManwon={cancelled ? null : prevPeakManwon}
          />
        </>
      }
      onPress={onPress ?? (() => openDeal(deal))}
    />
  );
}
