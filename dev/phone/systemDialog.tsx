import { createRoot } from 'react-dom/client';

import './systemDialog.css';

interface SystemDialogContent {
  title: string;
  message: string;
  /** The text or URL that the app handed to the system. */
  payload?: string;
  choices?: string[];
}

/** Resolves to the chosen label, or to an empty string when the dialog is dismissed. */
export function showSystemDialog(content: SystemDialogContent): Promise<string> {
  const { title, message, payload, choices = ['Done'] } = content;
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise((resolve) => {
    root.render(
      <dialog
        ref={(dialog) => dialog?.showModal()}
        className="system-dialog"
        aria-label={title}
        closedby="any"
        onClose={({ currentTarget }) => {
          resolve(currentTarget.returnValue);
          root.unmount();
          container.remove();
        }}
      >
        <form method="dialog" tabIndex={-1}>
          <p className="eyebrow">Preview stand-in</p>
          <h2>{title}</h2>
          <p>{message}</p>
          {payload && <pre data-testid="system-payload">{payload}</pre>}
          {choices.map((choice) => (
            <button key={choice} value={choice}>
              {choice}
            </button>
          ))}
        </form>
      </dialog>,
    );
  });
}
