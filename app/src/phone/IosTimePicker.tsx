import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import type { TimePickerProps } from '../services/platform';
import { fromPickerDate, toPickerDate } from './pickerTime';

/** iOS has only the wheels, which report every turn, so a sheet confirms. */
export function IosTimePicker({
  title,
  value,
  onPick,
  onCancel,
}: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(value);
  return (
    <Sheet visible title={title} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={toPickerDate(time)}
        onValueChange={(_event, date) => setTime(fromPickerDate(date))}
      />
      <Button label={t('settings.quiet.done')} onPress={() => onPick(time)} />
    </Sheet>
  );
}
