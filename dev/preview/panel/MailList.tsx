import type { ReactElement } from 'react';
import type { ControlStatus } from '../control-client';
import { deviceState } from '../device-state';

export function MailList({ mails }: Pick<ControlStatus, 'mails'>): ReactElement {
  return (
    <>
      <h2>Mailbox</h2>
      {mails.length === 0 && <p className="empty">Codes, invites and alerts arrive here.</p>}
      {mails.map(({ to, subject, text }, index) => {
        const urls: string[] = text.match(/https?:\/\/\S+/g) ?? [];
        const unsubscribeUrl = urls.find(url => url.includes('/unsubscribe/'));
        const appUrl = urls.find(url => url !== unsubscribeUrl);
        return (
          <article key={index}>
            {subject} <small>To {to}</small>
            {appUrl && (
              <button onClick={() => deviceState.openedUrls.emit(appUrl)}>
                Open its link in the app
              </button>
            )}
            {unsubscribeUrl && (
              <button onClick={() => open(unsubscribeUrl)}>Open its unsubscribe page</button>
            )}
          </article>
        );
      })}
    </>
  );
}
