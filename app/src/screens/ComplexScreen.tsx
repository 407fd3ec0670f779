import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ComplexHero } from '../components/complex/ComplexHero';
import { ComplexSections } from '../components/complex/ComplexSections';
import { EmptyState } from '../components/EmptyState';
import { FavoriteHeart } from '../components/favorites/FavoriteHeart';
import { ResourceStatus } from '../components/ResourceStatus';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useComplexPage } from '../hooks/useComplexPage';
import type { StackProps } from '../navigation/routes';

export function ComplexScreen({
  route,
  navigation,
}: StackProps<'Complex'>): ReactNode {
  const { t } = useTranslation();
  const { complexId, dealId } = route.params;
  const page = useComplexPage({ route, navigation });
  const complex = page.data;

  const scrollView = useRef<ScrollView>(null);
  const scrollToDeal = () => void scrollView.current?.scrollTo({ y: 0 });
  useEffect(scrollToDeal, [complexId, dealId]);

  return (
    <Screen
      scrollRef={scrollView}
      hero={<ComplexHero complex={complex} isLoading={page.isLoading} />}
      header={
        <ScreenHeader title={complex?.name ?? ''} back compact>
          {complex && <FavoriteHeart complex={complex} />}
        </ScreenHeader>
      }
      onRefresh={page.refresh}>
      {page.failure === 'notFound' && !complex ? (
        <EmptyState icon="home-search-outline" title={t('complex.notFound')} />
      ) : (
        <ResourceStatus resource={page} />
      )}
      {complex && (
        <ComplexSections
          complex={complex}
          query={page.query}
          isSubstitute={page.isSubstitute}
          hasFailed={Boolean(page.failure)}
          onFilter={page.filterBy}
          onFocus={id => {
            page.focusOn(id);
            scrollToDeal();
          }}
          onShowAllDeals={() =>
            navigation.navigate('ComplexDeals', route.params)
          }
        />
      )}
    </Screen>
  );
}
