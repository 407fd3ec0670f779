import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceBanners } from '../components/DeviceBanners';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { AboutApp } from '../components/settings/AboutApp';
import { AlertSettings } from '../components/settings/AlertSettings';
import { ResetDevice } from '../components/settings/ResetDevice';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.Settings')} />}>
      <DeviceBanners />
      <AlertSettings />
      <AboutApp />
      <ResetDevice />
    </Screen>
  );
}
