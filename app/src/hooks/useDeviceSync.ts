import type { FailureKind } from '../services/failures';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshEverything } from '../store/sync/refresh';
import { useRefresh, type Refresh } from './useRefresh';

interface DeviceSync extends Refresh {
  failure: FailureKind | undefined;
}

/** Whether the favorites and the settings are in step with the server. */
export function useDeviceSync(): DeviceSync {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.session.syncFailure);
  return { ...useRefresh(() => dispatch(refreshEverything())), failure };
}
