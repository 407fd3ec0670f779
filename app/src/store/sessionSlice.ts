import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureKind } from '../services/failures';
import type { TappedPush } from '../services/platform';
import { changeConfirmed } from './deviceSlice';

/** Something to tell the user in a toast. */
export type Notice =
  | { kind: 'refused'; message: string }
  | {
      kind:
        | 'showingSaved'
        | 'favoritesFull'
        | 'notSaved'
        | 'notStored'
        | 'resetWaiting'
        | 'resetDone';
    };

interface SessionState {
  /** Undefined until the system has answered. */
  isPermitted?: boolean;
  /** How the last exchange about this device ended. */
  syncFailure?: FailureKind;
  notice?: Notice;
  wasOutageAnnounced: boolean;
  /** A tapped push that waits for the navigator. */
  tappedPush?: TappedPush;
  /** Read on the server, though a page in memory may not show it yet. */
  readAlertIds: string[];
}

const initialState: SessionState = {
  wasOutageAnnounced: false,
  readAlertIds: [],
};

/** What lasts only while the app runs. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<boolean>) {
      state.isPermitted = payload;
    },
    syncEnded(state, { payload }: PayloadAction<FailureKind | undefined>) {
      if (state.syncFailure && !payload) state.wasOutageAnnounced = false;
      state.syncFailure = payload;
    },
    noticeRaised(state, { payload }: PayloadAction<Notice>) {
      state.notice = payload;
    },
    noticeShown(state) {
      state.notice = undefined;
    },
    /** One outage gets one toast, however many requests it fails. */
    fellBackOnSavedData(state) {
      if (!state.wasOutageAnnounced) state.notice ??= { kind: 'showingSaved' };
      state.wasOutageAnnounced = true;
    },
    /** The server answered, or the user asked again and is owed an answer. */
    outageForgotten(state) {
      state.wasOutageAnnounced = false;
    },
    pushTapped(state, { payload }: PayloadAction<TappedPush>) {
      state.tappedPush = payload;
    },
    tappedPushOpened(state) {
      state.tappedPush = undefined;
    },
  },
  extraReducers: builder =>
    builder.addCase(changeConfirmed, (state, { payload }) => {
      if (payload.type === 'read') state.readAlertIds.push(payload.alertId);
    }),
});

export const {
  fellBackOnSavedData,
  noticeRaised,
  noticeShown,
  outageForgotten,
  permissionRead,
  pushTapped,
  syncEnded,
  tappedPushOpened,
} = sessionSlice.actions;
