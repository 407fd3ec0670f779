import type { Deal } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreRow } from '../../MoreRow';
import { RowCard } from '../../RowCard';
import { SectionTitle } from '../../SectionTitle';
import { ContractRow } from '../ContractRow';

const SHOWN = 5;

interface RecentDealsProps {
  deals: Deal[];
  onFocus(dealId: string): void;
  onShowAll(): void;
}

export function RecentDeals({
  deals,
  onFocus,
  onShowAll,
}: RecentDealsProps): ReactNode {
  const { t } = useTranslation();
  const shown = deals.slice(0, SHOWN);
  const hasChanges = shown.some(deal => deal.prevPeakManwon !== null);
  return (
    <>
      <SectionTitle
        title={t('complex.deals.title')}
        note={hasChanges ? t('complex.deals.change') : undefined}
      />
      <RowCard>
        {shown.map(deal => (
          <ContractRow
            key={deal.id}
            deal={deal}
            onPress={() => onFocus(deal.id)}
          />
        ))}
        {deals.length > SHOWN && (
          <MoreRow
            label={t('complex.deals.showAll')}
            icon="chevron-right"
            onPress={onShowAll}
          />
        )}
      </RowCard>
    </>
  );
}
