import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { TimePickerProps } from '../services/platform';
import { fromPickerDate, toPickerDate } from './pickerTime';

/** Opens the system's dialog once: opening it again would reset the dial. */
export function AndroidTimePicker({
  value,
  onPick,
  onCancel,
}: TimePickerProps): null {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: toPickerDate(value),
      onValueChange: (_event, date) => pick(fromPickerDate(date)),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [value]);

  return null;
}
