import type { TimeOfDay } from '@jipkkachi/core';
import dayjs from 'dayjs';

// The pickers take a Date, and show its local time. Only the clock face
// matters, so it lies on a day on which no zone changes its clocks.
const PLAIN_DAY = '2026-01-15';

export const toPickerDate = (time: TimeOfDay): Date =>
  dayjs(`${PLAIN_DAY} ${time}`).toDate();

export const fromPickerDate = (date: Date): TimeOfDay =>
  dayjs(date).format('HH:mm');
