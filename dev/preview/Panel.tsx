import { useStore, type Store } from '@wardroom/mobile/src/state/store';
import { useEffect, useState, type ReactElement } from 'react';
import { TEST_LOGINS } from '../test-logins';
import { callControlApi, controlStatusSchema, type ControlStatus } from './control-client';
import { deviceState } from './device-state';

interface PanelProps {
  onLogin: (email: string) => void;
}

const STATUS_POLL_INTERVAL_MS = 1000;

/** The controls beside the phone: test logins, device switches, the mailbox and notifications. */
export function Panel({ onLogin }: PanelProps): ReactElement {
  const status = useControlStatus();
  const notifications = useStore(deviceState.notifications);
  const badgeCount = useStore(deviceState.badgeCount);
  return (
    <aside className="panel">
      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({ email, displayName, role }) => (
        <button key={email} onClick={() => onLogin(email)}>
          {displayName}{' '}
          <small>
            {role} · {email}
          </small>
        </button>
      ))}

      <h2>Phone</h2>
      <InvertedCheckbox label="Airplane mode" store={deviceState.isOnline} />
      <InvertedCheckbox label="Deny camera access" store={deviceState.isCameraAllowed} />
      <InvertedCheckbox label="Deny notifications" store={deviceState.areNotificationsAllowed} />

      <h2>Fake provider</h2>
      {status ? (
        <>
          <small>
            Endpoint {status.provider.url}
            <br />
            Access token {status.provider.token}
          </small>
          <label>
            <input
              type="checkbox"
              defaultChecked={status.provider.isDown}
              onChange={event => void callControlApi('/outage', { isDown: event.target.checked })}
            />{' '}
            Provider outage
          </label>
        </>
      ) : (
        <small>The dev server is not answering.</small>
      )}

      <h2>Mailbox</h2>
      {status?.mails.length === 0 && <small>Sign-in codes and invites arrive here.</small>}
      {status?.mails.map(({ to, subject, text }, index) => {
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

      <h2>Notifications (app badge: {badgeCount})</h2>
      {notifications.map(({ id, title, body, linkPath }) => (
        <button key={id} onClick={() => deviceState.pressedNotification.setValue({ linkPath })}>
          {title} <small>{body}</small>
        </button>
      ))}
    </aside>
  );
}

/** Checked while `store` holds false. */
function InvertedCheckbox({
  label,
  store,
}: {
  label: string;
  store: Store<boolean>;
}): ReactElement {
  const value = useStore(store);
  return (
    <label>
      <input type="checkbox" checked={!value} onChange={() => store.setValue(!value)} /> {label}
    </label>
  );
}

function useControlStatus(): ControlStatus | null {
  const [status, setStatus] = useState<ControlStatus | null>(null);
  useEffect(() => {
    const loadStatus = (): void => {
      callControlApi('/status').then(
        body => setStatus(controlStatusSchema.parse(body)),
        () => setStatus(null),
      );
    };
    loadStatus();
    const timer = setInterval(loadStatus, STATUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return status;
}
