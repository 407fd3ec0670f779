import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CardSlice } from '../components/CardSlice';
import { ContractRow } from '../components/complex/ContractRow';
import { MoreRow } from '../components/MoreRow';
import { ResourceStatus } from '../components/ResourceStatus';
import { Screen, useScrollProps } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SectionTitle } from '../components/SectionTitle';
import { useComplex } from '../hooks/useComplex';
import { useComplexDeals } from '../hooks/useMoreDeals';
import { joinFacts } from '../i18n/format';
import type { StackProps } from '../navigation/routes';

export function ComplexDealsScreen({
  route,
  navigation,
}: StackProps<'ComplexDeals'>): ReactNode {
  const { t } = useTranslation();
  const { complexId, ...query } = route.params;
  const page = useComplex(complexId, query);
  const deals = useComplexDeals(page.data);
  const filter = page.data?.filter;
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title={page.data?.name ?? t('complex.deals.title')}
          back
          compact
        />
      }>
      <FlatList
        {...useScrollProps(page.refresh)}
        data={deals.items}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={item === deals.items.at(-1)}>
            <ContractRow
              deal={item}
              onPress={() =>
                navigation.popTo('Complex', {
                  ...route.params,
                  dealId: item.id,
                })
              }
            />
          </CardSlice>
        )}
        onEndReached={deals.failure ? undefined : deals.loadMore}
        ListHeaderComponent={
          <>
            <ResourceStatus resource={page} />
            {filter && (
              <SectionTitle
                title={t('complex.deals.title')}
                note={joinFacts(
                  filter.size === null
                    ? t(`common.bands.${filter.band}`)
                    : `${filter.size}㎡`,
                  t('complex.deals.order'),
                  t('complex.deals.change'),
                )}
              />
            )}
          </>
        }
        ListFooterComponent={
          deals.hasMore ? (
            <MoreRow
              label={t(
                deals.failure ? 'complex.deals.moreFailed' : 'common.loading',
              )}
              icon="refresh"
              busy={!deals.failure}
              onPress={deals.loadMore}
            />
          ) : null
        }
      />
    </Screen>
  );
}
