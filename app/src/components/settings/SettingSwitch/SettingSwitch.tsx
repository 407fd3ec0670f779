import type { DeviceSettings } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveSettings } from '../../../hooks/useSaveSettings';
import { SwitchRow } from '../../SwitchRow';

interface SettingSwitchProps {
  name: 'notifyNewDeal' | 'notifyRecord' | 'morningReport';
  settings: DeviceSettings;
}

export function SettingSwitch({
  name,
  settings,
}: SettingSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { isSaving, save } = useSaveSettings();
  return (
    <SwitchRow
      title={t(`settings.${name}`)}
      value={settings[name]}
      disabled={isSaving}
      onChange={value => save({ [name]: value })}
    />
  );
}
