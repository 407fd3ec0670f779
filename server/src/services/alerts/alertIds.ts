/** The first 17 digits of a version 7 UUID made at `instant`. */
export const alertIdPrefix = (instant: Date): string =>
  `${instant.getTime().toString(16).padStart(12, '0')}70008`;

/** Every alert made before `instant` has a lower id. */
export const firstAlertIdAt = (instant: Date): string =>
  alertIdPrefix(instant).padEnd(32, '0');
