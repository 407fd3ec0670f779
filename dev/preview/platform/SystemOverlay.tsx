import type { PushMessage } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { dismissBanner } from './browserNotifications.ts';
import { PUSH_OPEN_EVENT } from './pushOpenEvent.ts';
import { SystemDialog } from './SystemDialog.tsx';
import { useSystemState } from './systemState.ts';

const VISIBLE_BANNERS = 2;

function open({ id, data }: PushMessage): void {
  dismissBanner(id);
  window.dispatchEvent(new CustomEvent(PUSH_OPEN_EVENT, { detail: data }));
}

/** Draws what a phone's system would: push banners and its own dialogs. */
export function SystemOverlay(): ReactNode {
  const { banners, question } = useSystemState();
  return (
    <>
      <div
        role="log"
        aria-label="Notifications"
        className="system system-banners">
        {banners.slice(0, VISIBLE_BANNERS).map(banner => (
          <div key={banner.id} className="system-banner">
            <button onClick={() => open(banner)}>
              <strong>{banner.title}</strong> {banner.body}
            </button>
            <button
              aria-label="Dismiss"
              onClick={() => dismissBanner(banner.id)}>
              ×
            </button>
          </div>
        ))}
      </div>
      {question && (
        <SystemDialog {...question} onChoose={question.answer}>
          {question.message}
          {question.text && (
            <textarea
              readOnly
              aria-label="Text"
              rows={14}
              value={question.text}
            />
          )}
        </SystemDialog>
      )}
    </>
  );
}
