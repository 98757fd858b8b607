import { useEffect, useState } from 'react';
import { callControlApi, controlStatusSchema, type ControlStatus } from '../control-client';

const STATUS_POLL_INTERVAL_MS = 1000;

/** Null while the control API does not respond. */
export function useControlStatus(): ControlStatus | null {
  const [status, setStatus] = useState<ControlStatus | null>(null);
  useEffect(() => {
    function loadStatus(): void {
      callControlApi('/status').then(
        body => setStatus(controlStatusSchema.parse(body)),
        () => setStatus(null),
      );
    }
    loadStatus();
    const timer = setInterval(loadStatus, STATUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return status;
}
