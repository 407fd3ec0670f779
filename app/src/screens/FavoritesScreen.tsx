import { MAX_FAVORITES } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FavoriteList } from '../components/favorites/FavoriteList';
import { InboxBell } from '../components/favorites/InboxBell';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useFavorites } from '../hooks/useFavorites';

export function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const { length } = useFavorites();
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title={t('common.tabs.Favorites')}
          note={`${length}/${MAX_FAVORITES}`}>
          <InboxBell />
        </ScreenHeader>
      }>
      <FavoriteList />
    </Screen>
  );
}
