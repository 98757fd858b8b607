import type { ReactElement } from 'react';
import { callControlApi, type ControlStatus } from '../control-client';

export function ProviderControls({ provider }: Pick<ControlStatus, 'provider'>): ReactElement {
  return (
    <>
      <h2>Fake provider</h2>
      <section>
        <label>
          Provider outage
          <input
            type="checkbox"
            defaultChecked={provider.isDown}
            onChange={event => void callControlApi('/outage', { isDown: event.target.checked })}
          />
        </label>
        <p>
          <small>Endpoint</small> <code>{provider.url}</code>
        </p>
        <p>
          <small>Access token</small> <code>{provider.token}</code>
        </p>
      </section>
    </>
  );
}
