import type { DeviceSettings, TimeOfDay } from '@jipkkachi/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSaveSettings } from '../../../hooks/useSaveSettings';
import { Chip } from '../../Chip';
import { SwitchRow } from '../../SwitchRow';
import { Text } from '../../Text';
import { styles } from './styles';

const OVERNIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const NONE = { quietStart: null, quietEnd: null };

type Edge = keyof typeof OVERNIGHT;

interface QuietHoursProps {
  settings: DeviceSettings;
}

export function QuietHours({ settings }: QuietHoursProps): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = usePlatform();
  const { isSaving, save } = useSaveSettings();
  const [editing, setEditing] = useState<{ edge: Edge; time: TimeOfDay }>();
  const { quietStart, quietEnd } = settings;
  const isOn = quietStart !== null && quietEnd !== null;
  const effect = quietStart === quietEnd ? 'none' : 'on';

  const timeChip = (edge: Edge, time: TimeOfDay) => (
    <Chip
      role="button"
      label={time}
      accessibilityLabel={`${t(`settings.quiet.${edge}`)} ${time}`}
      disabled={isSaving}
      onPress={() => setEditing({ edge, time })}
    />
  );

  return (
    <View>
      <SwitchRow
        title={t('settings.quiet.title')}
        subtitle={t(`settings.quiet.${isOn ? effect : 'off'}`)}
        value={isOn}
        disabled={isSaving}
        onChange={turnOn => save(turnOn ? OVERNIGHT : NONE)}
      />
      {isOn && (
        <View style={styles.times}>
          {timeChip('quietStart', quietStart)}
          <Text aria-hidden>–</Text>
          {timeChip('quietEnd', quietEnd)}
        </View>
      )}
      {editing && (
        <TimePicker
          title={t(`settings.quiet.${editing.edge}`)}
          value={editing.time}
          onCancel={() => setEditing(undefined)}
          onPick={time => {
            setEditing(undefined);
            void save({ [editing.edge]: time });
          }}
        />
      )}
    </View>
  );
}
