import type { Alert, AlertPage } from '@jipkkachi/core';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { RootState } from '../store/openStore';
import { markAlertRead, markAllAlertsRead } from '../store/userActions';
import { usePaged, type Paged } from './usePaged';
import { useResource, type Resource } from './useResource';

export interface Inbox {
  firstPage: Resource<AlertPage>;
  alerts: Paged<Alert>;
  unreadCount: number;
  markRead(alert: Alert): void;
  markAllRead(): void;
}

const selectReadHere = createSelector(
  [
    (state: RootState) => state.device.queue,
    (state: RootState) => state.session.readAlertIds,
  ],
  (queue, confirmed) =>
    new Set([
      ...confirmed,
      ...queue.flatMap(change =>
        change.type === 'read' ? change.alertId : [],
      ),
    ]),
);

/** The server's alerts, with what was read on this phone shown as read. */
export function useInbox(): Inbox {
  const dispatch = useAppDispatch();
  const deviceId = useAppSelector(state => state.device.id);
  const readHere = useAppSelector(selectReadHere);
  const firstPage = useResource({ name: 'inbox', arg: { deviceId } });
  const { data } = firstPage;
  const paged = usePaged({ name: 'inbox' }, data?.alerts, data?.nextCursor);

  const items = useMemo(
    () =>
      paged.items.map(alert =>
        readHere.has(alert.id) ? { ...alert, read: true } : alert,
      ),
    [paged.items, readHere],
  );
  const readSince = paged.items.filter(
    ({ id, read }) => !read && readHere.has(id),
  );

  return {
    firstPage,
    alerts: { ...paged, items },
    unreadCount: Math.max(0, (data?.unreadCount ?? 0) - readSince.length),
    markRead({ id, read }) {
      if (!read) dispatch(markAlertRead(id));
    },
    markAllRead: () => void dispatch(markAllAlertsRead()),
  };
}
