import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import './system.css';

interface SystemDialogProps {
  role?: 'dialog' | 'alertdialog';
  title: string;
  /** The last is the default. */
  choices: string[];
  onChoose(choice: string): void;
  children?: ReactNode;
}

export function SystemDialog({
  role = 'dialog',
  title,
  choices,
  onChoose,
  children,
}: SystemDialogProps): ReactNode {
  return createPortal(
    <div className="system system-backdrop">
      <div role={role} aria-modal aria-label={title} className="system-dialog">
        <strong>{title}</strong>
        {children}
        <div className="system-choices">
          {choices.map(choice => (
            <button
              key={choice}
              autoFocus={choice === choices.at(-1)}
              onClick={() => onChoose(choice)}>
              {choice}
            </button>
          ))}
        </div>
      </div>
    </div>,
    document.getElementById('root') ?? document.body,
  );
}
