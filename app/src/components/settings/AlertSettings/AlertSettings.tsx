import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceSync } from '../../../hooks/useDeviceSync';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAppSelector } from '../../../store/hooks';
import { Banner } from '../../Banner';
import { LoadingState } from '../../LoadingState';
import { RowCard } from '../../RowCard';
import { Text } from '../../Text';
import { QuietHours } from '../QuietHours';
import { SettingSwitch } from '../SettingSwitch';
import { styles } from './styles';

export function AlertSettings(): ReactNode {
  const { t } = useTranslation();
  const { pushGateway } = usePlatform();
  const { failure, refresh } = useDeviceSync();
  const settings = useAppSelector(state => state.device.settings);
  const isResetting = useAppSelector(state => state.device.isResetting);

  return (
    <View>
      {failure && !isResetting && (
        <Banner
          icon="cloud-off-outline"
          tone="neutral"
          title={t('settings.unavailable')}
          actionIcon="refresh"
          onPress={refresh}
        />
      )}
      {!settings && !failure && <LoadingState cards={1} />}
      {settings && (
        <RowCard>
          <SettingSwitch name="notifyNewDeal" settings={settings} />
          <SettingSwitch name="notifyRecord" settings={settings} />
          <SettingSwitch name="morningReport" settings={settings} />
          <QuietHours settings={settings} />
        </RowCard>
      )}
      <Text variant="caption" color="muted" style={styles.note}>
        {t(
          pushGateway
            ? 'settings.delivery.pushed'
            : 'settings.delivery.collected',
        )}
      </Text>
    </View>
  );
}
