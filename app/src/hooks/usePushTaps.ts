import {
  CommonActions,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackParams } from '../navigation/routes';
import { routeOfPush } from '../services/pushTaps';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { tappedPushOpened } from '../store/sessionSlice';

/** Opens a tapped push's screen, as soon as the navigator is ready. */
export function usePushTaps(
  navigation: NavigationContainerRef<StackParams>,
  isReady: boolean,
): void {
  const dispatch = useAppDispatch();
  const push = useAppSelector(state => state.session.tappedPush);

  useEffect(() => {
    if (!push || !isReady) return;
    dispatch(tappedPushOpened());
    const { name, params } = routeOfPush(push);
    navigation.dispatch(
      // A page that is already open would keep the size that was picked on it.
      name === 'Complex'
        ? StackActions.push(name, params)
        : CommonActions.navigate(name, params, { pop: true }),
    );
  }, [dispatch, isReady, navigation, push]);
}
