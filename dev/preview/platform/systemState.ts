import type { PushMessage } from '@jipkkachi/core';
import { useSyncExternalStore } from 'react';

interface Question {
  role?: 'alertdialog';
  title: string;
  message?: string;
  /** Shown ready to be copied. */
  text?: string;
  choices: string[];
}

/** What a phone's system would be showing over the app. */
interface SystemState {
  question?: Question & { answer(choice: string): void };
  banners: PushMessage[];
}

let state: SystemState = { banners: [] };
const listeners = new Set<() => void>();

function update(changes: Partial<SystemState>): void {
  state = { ...state, ...changes };
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useSystemState = (): SystemState =>
  useSyncExternalStore(subscribe, () => state);

/** Resolves to the choice that was pressed. */
export const ask = (question: Question): Promise<string> =>
  new Promise(resolve => {
    function answer(choice: string): void {
      update({ question: undefined });
      resolve(choice);
    }
    update({ question: { ...question, answer } });
  });

export const changeBanners = (
  change: (banners: PushMessage[]) => PushMessage[],
): void => update({ banners: change(state.banners) });
