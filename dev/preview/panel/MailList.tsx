import type { ReactElement } from 'react';
import type { ControlStatus } from '../control-client';
import { deviceState } from '../device-state';

export function MailList({ mails }: Pick<ControlStatus, 'mails'>): ReactElement {
  return (
    <>
      <h2>Mailbox</h2>
      {mails.length === 0 && <p className="empty">Sign-in codes and invites arrive here.</p>}
      {mails.map(({ to, subject, text }, index) => {
        const url = text.match(/https?:\/\/\S+/)?.[0];
        return (
          <article key={index}>
            {subject} <small>To {to}</small>
            {url && (
              <button onClick={() => deviceState.openedLink.setValue({ url })}>
                Open its link in the app
              </button>
            )}
          </article>
        );
      })}
    </>
  );
}
