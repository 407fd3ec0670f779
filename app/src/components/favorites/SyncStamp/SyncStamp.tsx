import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceSync } from '../../../hooks/useDeviceSync';
import { useAppSelector } from '../../../store/hooks';
import { Banner } from '../../Banner';
import { SavedStamp } from '../../SavedStamp';

/** While the server is out of reach: what is unsent, or how old the list is. */
export function SyncStamp(): ReactNode {
  const { t } = useTranslation();
  const { failure, refresh } = useDeviceSync();
  const { queue, favoritesSavedAt, isResetting } = useAppSelector(
    state => state.device,
  );
  if (!failure || isResetting) return null;

  const count = queue.filter(({ type }) => type !== 'read').length;
  if (count > 0) {
    return (
      <Banner
        icon="cloud-upload-outline"
        tone="neutral"
        title={t('favorites.unsent', { count })}
        actionIcon="refresh"
        onPress={refresh}
      />
    );
  }
  return (
    favoritesSavedAt && (
      <SavedStamp savedAt={favoritesSavedAt} onRetry={refresh} />
    )
  );
}
