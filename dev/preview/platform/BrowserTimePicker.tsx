import { useState, type ReactNode } from 'react';
import type { TimePickerProps } from '../../../app/src/services/platform.ts';
import { SystemDialog } from './SystemDialog.tsx';

export function BrowserTimePicker({
  title,
  value,
  onPick,
  onCancel,
}: TimePickerProps): ReactNode {
  const [time, setTime] = useState(value);
  return (
    <SystemDialog
      title={title}
      choices={['Cancel', 'OK']}
      onChoose={choice =>
        choice === 'OK' && time ? onPick(time) : onCancel()
      }>
      <input
        type="time"
        aria-label="Time"
        value={time}
        onChange={event => setTime(event.target.value)}
      />
    </SystemDialog>
  );
}
