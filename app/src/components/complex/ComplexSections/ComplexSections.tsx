import type { ComplexDetail, ComplexQuery } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePaintStage } from '../../../hooks/usePaintStage';
import { Banner } from '../../Banner';
import { Card } from '../../Card';
import { FavoriteBands } from '../../favorites/FavoriteBands';
import { FocusDeal } from '../FocusDeal';
import { Location } from '../Location';
import { Management } from '../Management';
import { Nearby } from '../Nearby';
import { PriceHistory } from '../PriceHistory';
import { RecentDeals } from '../RecentDeals';
import { SizeFilter } from '../SizeFilter';
import { styles } from './styles';

/** The deal paints first, then its chart, then what is below the fold. */
const STAGES = { chart: 1, rest: 2, map: 3 };

interface ComplexSectionsProps {
  complex: ComplexDetail;
  query: ComplexQuery;
  /** `complex` answers another query. */
  isSubstitute: boolean;
  hasFailed: boolean;
  onFilter(filter: ComplexQuery): void;
  onFocus(dealId: string): void;
  onShowAllDeals(): void;
}

export function ComplexSections({
  complex,
  query,
  isSubstitute,
  hasFailed,
  onFilter,
  onFocus,
  onShowAllDeals,
}: ComplexSectionsProps): ReactNode {
  const { t } = useTranslation();
  const stage = usePaintStage(STAGES.map);
  const isWaiting = isSubstitute && !hasFailed;
  const reason = complex.focus?.id === query.dealId ? 'tapped' : 'latest';
  return (
    <>
      {isSubstitute && hasFailed && (
        <Banner
          icon="information-outline"
          tone="caution"
          title={t('complex.substitute.title')}
          message={t('complex.substitute.message')}
        />
      )}
      <SizeFilter
        bands={complex.bands}
        filter={
          isWaiting && query.band
            ? { band: query.band, size: query.size ?? null }
            : complex.filter
        }
        onChange={onFilter}
      />
      <View aria-busy={isWaiting} style={isWaiting && styles.waiting}>
        <Card>
          <FocusDeal
            deal={complex.focus}
            size={complex.filter.size}
            reason={isSubstitute ? undefined : reason}
          />
          <PriceHistory
            key={query.dealId}
            complex={complex}
            isDrawn={stage >= STAGES.chart}
            onFocus={onFocus}
          />
        </Card>
        {stage >= STAGES.rest && (
          <>
            <View style={styles.alerts}>
              <FavoriteBands complex={complex} />
            </View>
            <RecentDeals
              deals={complex.deals}
              onFocus={onFocus}
              onShowAll={onShowAllDeals}
            />
          </>
        )}
      </View>
      {stage >= STAGES.rest && (
        <>
          <Nearby facts={complex} />
          <Management facts={complex} />
        </>
      )}
      {stage >= STAGES.map && <Location complex={complex} />}
    </>
  );
}
