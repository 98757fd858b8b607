import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';

export class BrowserDatabaseAdapter extends LokiJSAdapter {
  /**
   * LokiJS throws when it is reset during an autosave. It waits for that save only if it has
   * unsaved changes, so a write precedes the reset.
   */
  override unsafeResetDatabase(callback: ResultCallback<void>): void {
    this.setLocal('isResetting', 'true', result => {
      if ('error' in result) reportError(result.error);
    });
    super.unsafeResetDatabase(callback);
  }
}
