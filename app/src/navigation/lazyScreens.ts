import { useEffect } from 'react';
import { lazyScreen } from './lazyScreen';

const PRELOAD_DELAY_MS = 500;

/** Every screen but Report, which must not wait for their code. */
export const lazyScreens = {
  Regions: lazyScreen(
    async () => (await import('../screens/RegionsScreen')).RegionsScreen,
  ),
  Favorites: lazyScreen(
    async () => (await import('../screens/FavoritesScreen')).FavoritesScreen,
  ),
  Settings: lazyScreen(
    async () => (await import('../screens/SettingsScreen')).SettingsScreen,
  ),
  Districts: lazyScreen(
    async () => (await import('../screens/DistrictsScreen')).DistrictsScreen,
  ),
  RegionDay: lazyScreen(
    async () => (await import('../screens/RegionDayScreen')).RegionDayScreen,
  ),
  Complex: lazyScreen(
    async () => (await import('../screens/ComplexScreen')).ComplexScreen,
  ),
  ComplexDeals: lazyScreen(
    async () =>
      (await import('../screens/ComplexDealsScreen')).ComplexDealsScreen,
  ),
  Inbox: lazyScreen(
    async () => (await import('../screens/InboxScreen')).InboxScreen,
  ),
};

/** Readies the other screens while the user reads the report. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      // One that fails here is tried again, with a retry, when it is opened.
      void Promise.allSettled(
        Object.values(lazyScreens).map(screen => screen.preload()),
      );
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
