import { kstDay, type Alert, type Day } from '@jipkkachi/core';

interface AlertDay {
  key: Day;
  data: Alert[];
}

/** Groups alerts by Korea's days, keeping their order. */
export function alertsByDay(alerts: Alert[]): AlertDay[] {
  const days = new Map<Day, Alert[]>();
  for (const alert of alerts) {
    const day = kstDay(alert.createdAt);
    days.set(day, [...(days.get(day) ?? []), alert]);
  }
  return Array.from(days, ([key, data]) => ({ key, data }));
}
