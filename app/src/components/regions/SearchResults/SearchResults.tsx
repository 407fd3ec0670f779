import type { SearchResult } from '@jipkkachi/core';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard } from 'react-native';
import { useComplexSearch } from '../../../hooks/useComplexSearch';
import { CardSlice } from '../../CardSlice';
import { EmptyState } from '../../EmptyState';
import { ResourceStatus } from '../../ResourceStatus';
import { useScrollProps } from '../../Screen';
import { Text } from '../../Text';
import { ComplexRow } from '../ComplexRow';
import { styles } from './styles';

interface SearchResultsProps {
  text: string;
}

export function SearchResults({ text }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const search = useComplexSearch(text);
  const complexes = search.data?.complexes ?? [];

  const list = useRef<FlatList>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.data]);

  const note = (words: string) => (
    <Text role="status" variant="caption" color="muted" style={styles.note}>
      {words}
    </Text>
  );
  const summary = ({ complexes: { length }, hasMore }: SearchResult) =>
    t(`regions.search.${hasMore ? 'tooMany' : 'found'}`, { count: length });

  function whyEmpty() {
    if (!search.isActive) return note(t('regions.search.tooShort'));
    if (search.failure === 'offline') {
      return (
        <EmptyState
          icon="wifi-off"
          title={t('common.offline.title')}
          message={t('regions.search.offline')}
          action={{ label: t('common.retry'), onPress: search.refresh }}
        />
      );
    }
    return search.data ? (
      <EmptyState
        icon="home-search-outline"
        title={t('regions.search.none')}
        message={t('regions.search.hint')}
      />
    ) : (
      <ResourceStatus resource={search} />
    );
  }

  return (
    <FlatList
      {...useScrollProps()}
      ref={list}
      onScrollBeginDrag={Keyboard.dismiss}
      aria-busy={search.isSearching}
      data={complexes}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === complexes.length - 1}>
          <ComplexRow complex={item} />
        </CardSlice>
      )}
      ListHeaderComponent={
        search.data && complexes.length > 0 ? note(summary(search.data)) : null
      }
      ListEmptyComponent={whyEmpty()}
    />
  );
}
