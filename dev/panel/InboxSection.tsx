import { formatTime } from '@lunas/core';
import type { JSX } from 'react';
import { TEST_LOGINS } from '../sampleData/testLogins';
import { usePanelState } from './panelApi';

function renderCopyButton(text: string): JSX.Element {
  return (
    <button
      className="copy"
      title="Copy"
      onClick={() => navigator.clipboard.writeText(text)}
    >
      {text}
    </button>
  );
}

export function InboxSection(): JSX.Element {
  const messages = usePanelState()?.messages ?? [];
  return (
    <>
      <section>
        <h2>Test logins</h2>
        {TEST_LOGINS.map(({ email, description }) => (
          <p key={email}>
            {renderCopyButton(email)}
            <br />
            {description}
          </p>
        ))}
      </section>
      <section aria-label="Inbox">
        <h2>Inbox</h2>
        {messages.length === 0 && (
          <p>Sign-in codes and receipts arrive here.</p>
        )}
        {messages.map(({ id, to, subject, text, code, receivedAt }) => (
          <details key={id}>
            <summary>
              {subject} {code && renderCopyButton(code)}
              <small>
                {to} · {formatTime(receivedAt)}
              </small>
            </summary>
            <pre>{text}</pre>
          </details>
        ))}
      </section>
    </>
  );
}
