import { useStore } from '@wardroom/mobile/src/state/store';
import type { ReactElement } from 'react';
import { deviceState } from '../device-state';

export function NotificationList(): ReactElement {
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
