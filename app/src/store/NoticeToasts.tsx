import { MAX_FAVORITES } from '@jipkkachi/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toasts';
import { useAppDispatch, useAppSelector } from './hooks';
import { noticeShown } from './sessionSlice';

const WORDS = {
  showingSaved: 'common.cannotRefresh',
  favoritesFull: 'favorites.full',
  notSaved: 'settings.notSaved',
  notStored: 'settings.notStored',
  resetWaiting: 'settings.reset.waiting',
  resetDone: 'settings.reset.done',
} as const;

/** Words the store's notices, and shows each as a toast. */
export function NoticeToasts(): null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.session.notice);

  useEffect(() => {
    if (!notice) return;
    dispatch(noticeShown());
    showToast(
      notice.kind === 'refused'
        ? notice.message
        : t(WORDS[notice.kind], { max: MAX_FAVORITES }),
    );
  }, [dispatch, notice, t]);

  return null;
}
