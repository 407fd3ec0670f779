import type { Language } from '@jipkkachi/core';
import { type ReactNode, useState } from 'react';
import { Controls } from './Controls.tsx';
import './frame.css';
import { frameWords } from './words.ts';

interface FrameProps {
  language: Language;
  sample: boolean;
}

/** What surrounds the phone. A narrow window folds it into one bar. */
export function Frame({ language, sample }: FrameProps): ReactNode {
  const words = frameWords[language];
  const [open, setOpen] = useState(false);

  function showNews() {
    setOpen(false);
    // To the app this is a return to the foreground, on which it refreshes.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <>
      <header>
        <h1>{words.name}</h1>
        <p>{words.about}</p>
      </header>
      {sample && (
        <>
          <div className="bar">
            <strong>{words.sample}</strong>
            <p>{words.sampleNote}</p>
            <button aria-expanded={open} onClick={() => setOpen(!open)}>
              {words.controls}
            </button>
          </div>
          <div className="controls" data-open={open}>
            <Controls words={words} onFiled={showNews} />
          </div>
        </>
      )}
    </>
  );
}
