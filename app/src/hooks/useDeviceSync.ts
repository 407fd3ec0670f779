import type { FailureKind } from '../services/failures';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { outageForgotten } from '../store/sessionSlice';
import { refreshEverything } from '../store/sync/refresh';

interface DeviceSync {
  failure: FailureKind | undefined;
  refresh(): Promise<void>;
}

/** Whether the favorites and the settings are in step with the server. */
export function useDeviceSync(): DeviceSync {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.session.syncFailure);
  return {
    failure,
    refresh() {
      dispatch(outageForgotten());
      return dispatch(refreshEverything());
    },
  };
}
