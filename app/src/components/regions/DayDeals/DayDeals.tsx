import type { Day, RegionDay, SizeBand } from '@jipkkachi/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useDealPlace } from '../../../hooks/useDealPlace';
import { useRegionDeals } from '../../../hooks/useMoreDeals';
import type { Resource } from '../../../hooks/useResource';
import { joinFacts } from '../../../i18n/format';
import { CardSlice } from '../../CardSlice';
import { MoreRow } from '../../MoreRow';
import { ResourceStatus } from '../../ResourceStatus';
import { useScrollProps } from '../../Screen';
import { SectionTitle } from '../../SectionTitle';
import { Text } from '../../Text';
import { DayDealRow } from '../DayDealRow';
import { LoadNotice } from '../LoadNotice';
import { QuietDay } from '../QuietDay';
import { type Ranking, Rankings } from '../Rankings';
import { styles } from './styles';

interface DayDealsProps {
  regionCode: string;
  resource: Resource<RegionDay>;
  onChangeDate(date: Day): void;
}

const useBand = (code: string, day: RegionDay | undefined, band: SizeBand) =>
  useRegionDeals(
    code,
    day?.date,
    band,
    day?.bands.find(({ sizeBand }) => sizeBand === band),
  );

/** The rankings, then the day's deals by size band. */
export function DayDeals({
  regionCode,
  resource,
  onChangeDate,
}: DayDealsProps): ReactNode {
  const { t } = useTranslation();
  const placeOf = useDealPlace(regionCode);
  const [ranking, setRanking] = useState<Ranking>('volume');
  const day = resource.data;
  const lists = {
    le60: useBand(regionCode, day, 'le60'),
    '60to85': useBand(regionCode, day, '60to85'),
    '85to135': useBand(regionCode, day, '85to135'),
    gt135: useBand(regionCode, day, 'gt135'),
  };
  const status = <ResourceStatus resource={resource} />;
  return (
    <SectionList
      key={day?.date}
      {...useScrollProps(resource.refresh)}
      sections={(day?.dealCount ? day.bands : []).map(band => ({
        key: band.sizeBand,
        dealCount: band.dealCount,
        list: lists[band.sizeBand],
        data: lists[band.sizeBand].items,
      }))}
      stickySectionHeadersEnabled={false}
      initialNumToRender={3}
      renderSectionHeader={({ section: { key, dealCount } }) => (
        <SectionTitle
          title={t(`common.bands.${key}`)}
          note={t('common.deals', { count: dealCount })}
        />
      )}
      renderItem={({ item, index, section: { data, list } }) => (
        <CardSlice
          first={index === 0}
          last={index === data.length - 1 && !list.hasMore}>
          <DayDealRow deal={item} place={placeOf(item)} />
        </CardSlice>
      )}
      renderSectionFooter={({ section: { data, dealCount, list } }) => (
        <>
          {data.length === 0 && (
            <CardSlice first last>
              <Text color="muted" style={styles.emptyBand}>
                {t('regions.noDeals')}
              </Text>
            </CardSlice>
          )}
          {list.hasMore && (
            <CardSlice first={false} last>
              <MoreRow
                label={
                  list.failure
                    ? t('complex.deals.moreFailed')
                    : t('regions.showMore', {
                        count: Math.max(1, dealCount - data.length),
                      })
                }
                icon={list.failure && 'refresh'}
                busy={list.isLoadingMore}
                onPress={list.loadMore}
              />
            </CardSlice>
          )}
        </>
      )}
      ListHeaderComponent={
        day?.dealCount ? (
          <>
            {status}
            {day.date === day.today.date && (
              <LoadNotice status={day.today} date={day.date} />
            )}
            <Text variant="caption" color="muted" style={styles.summary}>
              {joinFacts(
                t('common.deals', { count: day.dealCount }),
                t('common.records', { count: day.recordCount }),
                t('complex.deals.change'),
              )}
            </Text>
            <Rankings day={day} ranking={ranking} onChange={setRanking} />
          </>
        ) : null
      }
      ListEmptyComponent={
        <>
          {status}
          {day && <QuietDay day={day} onChangeDate={onChangeDate} />}
        </>
      }
    />
  );
}
