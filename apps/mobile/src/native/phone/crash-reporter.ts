import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import type { Capabilities } from '../capabilities';

const BUNDLE_FILE_NAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];

/** Omits `value`, the error's message, which can quote user content, a URL or a token. */
function pickExceptionFields({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  // The stack parser can mistake a line of the message for a frame.
  const frames = (stacktrace?.frames ?? [])
    .filter(frame => BUNDLE_FILE_NAMES.includes(frame.filename ?? ''))
    .map(frame => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
    }));
  return {
    type: type ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** The allowlist: a field that is not copied here is not sent. */
function pickEventFields(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(pickExceptionFields) },
  };
}

export function startCrashReporter(
  dsn: string | null,
  appVersion: string,
): Capabilities['reportError'] {
  if (dsn) {
    Sentry.init({
      dsn,
      release: `wardroom@${appVersion}`,
      // The native SDKs send their events without calling `beforeSend`.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      beforeSend: pickEventFields,
    });
  }
  return error => {
    if (__DEV__) console.error(error);
    if (dsn) Sentry.captureException(error);
  };
}
