import { useAppDispatch, useAppSelector } from '../store/hooks';
import { askForPermission } from '../store/userActions';

interface FirstLaunch {
  isFirstLaunch: boolean;
  /** Asks for notification permission, then registers the device. */
  finish(): void;
}

export function useFirstLaunch(): FirstLaunch {
  const dispatch = useAppDispatch();
  return {
    isFirstLaunch: useAppSelector(state => !state.device.wasPermissionAsked),
    finish: () => void dispatch(askForPermission()),
  };
}
