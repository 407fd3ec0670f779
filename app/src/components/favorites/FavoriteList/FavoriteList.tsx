import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useDeviceSync } from '../../../hooks/useDeviceSync';
import { useFavorites } from '../../../hooks/useFavorites';
import { DeviceBanners } from '../../DeviceBanners';
import { useScrollProps } from '../../Screen';
import { FavoriteCard } from '../FavoriteCard';
import { FavoriteOptionsSheet } from '../FavoriteOptionsSheet';
import { NoFavorites } from '../NoFavorites';
import { SyncStamp } from '../SyncStamp';

const CARDS_PER_SCREEN = 5;

export function FavoriteList(): ReactNode {
  const favorites = useFavorites();
  const scrollProps = useScrollProps(useDeviceSync().refresh);
  const [optionsFor, setOptionsFor] = useState<string>();
  const list = useRef<FlatList>(null);
  useScrollToTop(list);

  return (
    <>
      <FlatList
        {...scrollProps}
        ref={list}
        data={favorites}
        initialNumToRender={CARDS_PER_SCREEN}
        keyExtractor={favorite => favorite.complexId}
        renderItem={({ item }) => (
          <FavoriteCard favorite={item} onOpenOptions={setOptionsFor} />
        )}
        ListHeaderComponent={
          <>
            <DeviceBanners />
            <SyncStamp />
          </>
        }
        ListEmptyComponent={NoFavorites}
      />
      <FavoriteOptionsSheet
        complexId={optionsFor}
        onClose={() => setOptionsFor(undefined)}
      />
    </>
  );
}
