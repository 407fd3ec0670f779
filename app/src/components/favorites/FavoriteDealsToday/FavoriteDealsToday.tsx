import type { Deal } from '@jipkkachi/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '../../../hooks/useFavorites';
import { useToday } from '../../../hooks/useToday';
import { Button } from '../../Button';
import { DealRow } from '../../DealRow';
import { RowCard } from '../../RowCard';
import { SectionTitle } from '../../SectionTitle';

/** More would push the report itself off the screen. */
const FIRST_ROWS = 3;

const recordsThenPrice = (a: Deal, b: Deal): number =>
  Number(b.isRecord) - Number(a.isRecord) || b.priceManwon - a.priceManwon;

export function FavoriteDealsToday(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  const deals = useFavorites()
    .flatMap(({ todayDeals, sizeBands }) =>
      // The saved list may be yesterday's, or older than a change of sizes.
      todayDeals.filter(
        deal => deal.filedOn === today && sizeBands.includes(deal.sizeBand),
      ),
    )
    .sort(recordsThenPrice);
  if (deals.length === 0) return null;

  const count = deals.length;
  const shown = showsAll ? deals : deals.slice(0, FIRST_ROWS);
  return (
    <>
      <SectionTitle
        title={t('favorites.today')}
        note={t('common.deals', { count })}
      />
      <RowCard>
        {shown.map(deal => (
          <DealRow key={deal.id} deal={deal} />
        ))}
        {shown.length < count && (
          <Button
            kind="text"
            label={t('favorites.showAll', { count })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowCard>
    </>
  );
}
