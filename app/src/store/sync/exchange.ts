import { UNKNOWN_DEVICE } from '@jipkkachi/core';
import { classifyFailure } from '../../services/failures';
import { deviceForgotten } from '../deviceSlice';
import { syncEnded } from '../sessionSlice';
import type { Thunk } from '../thunk';
import { replayQueue } from './queue';
import { finishReset, register } from './registration';

const afterUnsentWork =
  (step?: Thunk): Thunk =>
  async (dispatch, getState) => {
    if (getState().device.isResetting) await dispatch(finishReset);
    if (!getState().device.isRegistered) await dispatch(register);
    await dispatch(replayQueue);
    if (step) await dispatch(step);
  };

const restoringIfForgotten =
  (work: Thunk): Thunk =>
  async dispatch => {
    try {
      await dispatch(work);
    } catch (error) {
      if (classifyFailure(error).code !== UNKNOWN_DEVICE) throw error;
      dispatch(deviceForgotten());
      await dispatch(work);
    }
  };

/**
 * Sends all unsent work, then runs `step`, and resolves to whether both went
 * through. Exchanges take turns, so an old reply never overwrites a new change.
 */
export const exchange =
  (step?: Thunk): Thunk<Promise<boolean>> =>
  (dispatch, _getState, { turns }) =>
    turns.device(step, async () => {
      try {
        await dispatch(restoringIfForgotten(afterUnsentWork(step)));
        dispatch(syncEnded(undefined));
        return true;
      } catch (error) {
        dispatch(syncEnded(classifyFailure(error).kind));
        return false;
      }
    });
