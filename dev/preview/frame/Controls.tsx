import { type ReactNode, useState } from 'react';
import type { FrameWords } from './words.ts';

const ACTIONS = [
  { name: 'filings', path: 'filings', body: {} },
  { name: 'newDeal', path: 'favorite-filing', body: { kind: 'newDeal' } },
  { name: 'record', path: 'favorite-filing', body: { kind: 'record' } },
] as const;

interface ControlsProps {
  words: FrameWords;
  onFiled(): void;
}

export function Controls({ words, onFiled }: ControlsProps): ReactNode {
  const [message, setMessage] = useState('');

  async function run({ path, body }: (typeof ACTIONS)[number]) {
    setMessage(words.working);
    try {
      const reply = await fetch(`/controls/${path}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      setMessage(((await reply.json()) as { message: string }).message);
      if (reply.ok) onFiled();
    } catch {
      setMessage(words.unreachable);
    }
  }

  return (
    <>
      {ACTIONS.map(action => (
        <button
          key={action.name}
          disabled={message === words.working}
          onClick={() => run(action)}>
          {words[action.name]}
        </button>
      ))}
      <p>{words.hint}</p>
      <output>{message}</output>
    </>
  );
}
