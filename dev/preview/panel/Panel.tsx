import { Logo } from '@wardroom/design';
import { useStore, type Store } from '@wardroom/mobile/src/state/store';
import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../test-logins';
import { deviceState } from '../device-state';
import { MailList } from './MailList';
import { ProviderControls } from './ProviderControls';
import { useControlStatus } from './use-control-status';

interface PanelProps {
  onLogin: (email: string) => void;
}

/** The controls beside the phone. */
export function Panel({ onLogin }: PanelProps): ReactElement {
  const status = useControlStatus();
  return (
    <aside className="panel">
      <header>
        <Logo size={40} />
        <div>
          <h1>Wardroom preview</h1>
          <small>Pick a test login, or sign in with any e-mail.</small>
        </div>
      </header>

      <h2>Test logins</h2>
      <div className="logins">
        {Object.values(TEST_LOGINS).map(({ email, displayName, role }) => (
          <button key={email} onClick={() => onLogin(email)}>
            {displayName} <small>Team {role}</small> <small>{email}</small>
          </button>
        ))}
      </div>

      <h2>Phone</h2>
      <section>
        <InvertedCheckbox label="Airplane mode" store={deviceState.isOnline} />
        <InvertedCheckbox
          label="App in the background (checks every 5 s)"
          store={deviceState.isForeground}
        />
        <InvertedCheckbox label="Deny camera access" store={deviceState.isCameraAllowed} />
        <InvertedCheckbox label="Deny notifications" store={deviceState.areNotificationsAllowed} />
      </section>

      {status ? (
        <>
          <ProviderControls provider={status.provider} />
          <MailList mails={status.mails} />
        </>
      ) : (
        <small>Waiting for the dev server…</small>
      )}
      <NotificationList />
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
      {label} <input type="checkbox" checked={!value} onChange={() => store.setValue(!value)} />
    </label>
  );
}

function NotificationList(): ReactElement {
  const notifications = useStore(deviceState.notifications);
  const badgeCount = useStore(deviceState.badgeCount);
  return (
    <>
      <h2>Notifications (app badge: {badgeCount})</h2>
      {notifications.length === 0 && <p className="empty">The app’s notifications appear here.</p>}
      {notifications.map(({ id, title, body, linkPath }) => (
        <button key={id} onClick={() => deviceState.notificationPresses.emit(linkPath)}>
          {title} <small>{body}</small>
        </button>
      ))}
    </>
  );
}
