import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceSync } from '../../hooks/useDeviceSync';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';

/** What keeps alerts from working: an unfinished reset, or no permission. */
export function DeviceBanners(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = usePlatform();
  const { failure, refresh } = useDeviceSync();
  const isResetting = useAppSelector(state => state.device.isResetting);
  const isPermitted = useAppSelector(state => state.session.isPermitted);
  return (
    <>
      {isResetting && failure && (
        <Banner
          icon="timer-sand"
          tone="caution"
          title={t('settings.reset.waiting')}
          message={t('settings.reset.waitingMessage')}
          actionIcon="refresh"
          onPress={refresh}
        />
      )}
      {isPermitted === false && (
        <Banner
          icon="bell-off-outline"
          tone="caution"
          title={t('favorites.alertsOff')}
          onPress={notifications.openSystemSettings}
        />
      )}
    </>
  );
}
