import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { App } from '../App';
import type { Platform } from '../services/platform';
import { openStore } from '../store/openStore';
import { syncInBackground } from '../store/sync/refresh';
import { scheduleBackgroundWork } from './backgroundFetch';

/** Registers the screens, and the work that runs without them. */
export function registerApp(platform: Platform): void {
  scheduleBackgroundWork(async () => {
    const store = await openStore(platform);
    await store.dispatch(syncInBackground());
  });
  AppRegistry.registerComponent(name, () => () => <App platform={platform} />);
}
