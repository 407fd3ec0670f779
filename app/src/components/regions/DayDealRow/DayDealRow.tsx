import type { Deal } from '@jipkkachi/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { joinFacts } from '../../../i18n/format';
import { DealRow } from '../../DealRow';
import { RankBadge } from '../../RankBadge';

interface DayDealRowProps {
  deal: Deal;
  place: string;
  rank?: number;
}

export const DayDealRow = memo(function DayDealRow({
  deal,
  place,
  rank,
}: DayDealRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const signed = t('complex.focus.signed', {
    date: format.shortDate(deal.dealDate),
  });
  return (
    <DealRow
      deal={deal}
      leading={rank && <RankBadge rank={rank} />}
      subtitle={joinFacts(place, signed)}
      footnote={format.flat(deal)}
    />
  );
});
