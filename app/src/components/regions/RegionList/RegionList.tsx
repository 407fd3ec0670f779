import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useRegionNames } from '../../../hooks/useRegionNames';
import { useRegions } from '../../../hooks/useRegions';
import { CardSlice } from '../../CardSlice';
import { ResourceStatus } from '../../ResourceStatus';
import { useScrollProps } from '../../Screen';
import { SectionTitle } from '../../SectionTitle';
import { LoadNotice } from '../LoadNotice';
import { RegionRow } from '../RegionRow';

interface RegionListProps {
  /** Lists this province and its districts or, with null, all provinces. */
  provinceCode: string | null;
}

export function RegionList({ provinceCode }: RegionListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useRegionNames();
  const navigation = useNavigation();
  const resource = useRegions();
  const list = useRef<FlatList>(null);
  useScrollToTop(list);

  const { regions = [], date = null, today } = resource.data ?? {};
  const within = (code: string | null) =>
    regions.filter(region => region.parentCode === code);
  const rows = provinceCode
    ? [
        ...regions.filter(({ code }) => code === provinceCode),
        ...within(provinceCode).sort((a, b) =>
          names.name(a.code) < names.name(b.code) ? -1 : 1,
        ),
      ]
    : within(null);

  function open(code: string) {
    // 세종 has no districts to choose between.
    if (!provinceCode && within(code).length > 1) {
      navigation.navigate('Districts', { provinceCode: code });
    } else {
      navigation.navigate('RegionDay', {
        regionCode: code,
        date: date ?? undefined,
      });
    }
  }

  return (
    <FlatList
      {...useScrollProps(resource.refresh)}
      ref={list}
      data={rows}
      keyExtractor={region => region.code}
      initialNumToRender={8}
      renderItem={({ item: { code, dealCount, recordCount }, index }) => (
        <CardSlice first={index === 0} last={index === rows.length - 1}>
          <RegionRow
            name={
              code === provinceCode
                ? t('regions.wholeProvince', { name: names.name(code) })
                : names.name(code)
            }
            dealCount={dealCount}
            recordCount={recordCount}
            onPress={() => open(code)}
          />
        </CardSlice>
      )}
      ListHeaderComponent={
        today && (
          <>
            <ResourceStatus resource={resource} />
            <SectionTitle
              title={t(`regions.${provinceCode ? 'districts' : 'provinces'}`)}
              note={
                date
                  ? t('regions.releasedOn', {
                      day: format.dayWithWeekday(date),
                    })
                  : undefined
              }
            />
            <LoadNotice status={today} date={date} />
          </>
        )
      }
      ListEmptyComponent={<ResourceStatus resource={resource} />}
    />
  );
}
