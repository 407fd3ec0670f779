import { ratingPrompted } from './deviceSlice';
import { storeState, type Thunk } from './thunk';

const OPENS_BEFORE_PROMPT = 5;
const MS_BETWEEN_PROMPTS = 90 * 24 * 60 * 60 * 1000;

/** Offers the review sheet if it is due. */
export const offerRating =
  (): Thunk =>
  async (dispatch, getState, { clock, requestReview }) => {
    const { openCount, ratingPromptedAt, wasPermissionAsked } =
      getState().device;
    const now = clock();
    const wasOfferedLately =
      ratingPromptedAt !== null &&
      now.getTime() - Date.parse(ratingPromptedAt) < MS_BETWEEN_PROMPTS;
    if (
      !wasPermissionAsked ||
      openCount < OPENS_BEFORE_PROMPT ||
      wasOfferedLately
    )
      return;

    dispatch(ratingPrompted(now.toISOString()));
    try {
      await dispatch(storeState());
      await requestReview();
    } catch {
      // Nobody asked for the sheet, so nobody is told that it did not open.
    }
  };
