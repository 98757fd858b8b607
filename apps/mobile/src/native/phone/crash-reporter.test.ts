import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { startCrashReporter } from './crash-reporter';

const DSN = 'https://key@sentry.invalid/1';
const MARKER = 'marker-secret';
const BUNDLE_NAME = Platform.select({ ios: 'main.jsbundle', android: 'index.android.bundle' });

// The real SDK runs, as in a release build, and sends to this mock.
beforeEach(() => {
  global.__DEV__ = false;
  global.fetch = jest.fn(async () => new Response());
});
afterEach(() => Sentry.close());

function createHermesError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at sendMessage (address at ${BUNDLE_NAME}:1:5000)`;
  return error;
}

function createRequestError(config) {
  return Object.assign(createHermesError('request failed'), { config });
}

async function captureEnvelope(report) {
  const reportError = startCrashReporter(DSN, '1.2.3');
  const envelopes = [];
  Sentry.getClient().on('beforeEnvelope', envelope => envelopes.push(envelope));
  await report(reportError);
  await Sentry.flush();
  expect(envelopes).toHaveLength(1);
  return JSON.parse(JSON.stringify(envelopes[0]));
}

it('does not start Sentry without a DSN', () => {
  startCrashReporter(null, '1.2.3')(new Error('failed'));

  expect(Sentry.getClient()).toBeUndefined();
});

it('sends exactly the allowed fields', async () => {
  const [, items] = await captureEnvelope(reportError => reportError(createHermesError('failed')));

  const frame = {
    filename: `app:///${BUNDLE_NAME}`,
    function: 'sendMessage',
    lineno: 1,
    colno: 5000,
  };
  const exception = {
    type: 'TypeError',
    mechanism: { type: 'generic', handled: true },
    stacktrace: { frames: [frame] },
  };
  expect(items).toEqual([
    [
      { type: 'event' },
      {
        event_id: expect.any(String),
        timestamp: expect.any(Number),
        level: 'error',
        platform: 'javascript',
        release: 'wardroom@1.2.3',
        environment: 'production',
        contexts: { os: { name: Platform.OS, version: expect.any(String) } },
        exception: { values: [exception] },
        sdk: expect.any(Object),
      },
    ],
  ]);
});

it.each([
  ['the message', createHermesError(MARKER)],
  ['a message line shaped like a frame', createHermesError(`a\n at ${MARKER} (https://a.b/c:1:2)`)],
  ['a cause', new Error('failed', { cause: new Error(MARKER) })],
  ['a request URL', createRequestError({ url: `https://example.com/invites/${MARKER}` })],
  ['an access token', createRequestError({ headers: { Authorization: `Bearer ${MARKER}` } })],
  ['a message body', createRequestError({ data: { body: MARKER } })],
  ['a thrown string', MARKER],
  ['a thrown object', { [MARKER]: MARKER }],
])('does not send the text of %s', async (_description, error) => {
  const envelope = await captureEnvelope(reportError => reportError(error));

  expect(JSON.stringify(envelope)).not.toContain(MARKER);
});

it('does not send the message of an uncaught error', async () => {
  ErrorUtils.setGlobalHandler(jest.fn());
  const envelope = await captureEnvelope(() => {
    Sentry.reactNativeErrorHandlersIntegration({ onunhandledrejection: false }).setupOnce();
    return ErrorUtils.getGlobalHandler()(createHermesError(MARKER), true);
  });

  expect(JSON.stringify(envelope)).toContain('"level":"fatal"');
  expect(JSON.stringify(envelope)).not.toContain(MARKER);
});

it('does not send breadcrumbs or scope data', async () => {
  const envelope = await captureEnvelope(reportError => {
    Sentry.addBreadcrumb({ type: 'http', data: { url: `https://example.com/${MARKER}` } });
    Sentry.setUser({ email: MARKER });
    Sentry.setExtra('body', MARKER);
    Sentry.setTag('token', MARKER);
    reportError(createHermesError('failed'));
  });

  expect(JSON.stringify(envelope)).not.toContain(MARKER);
});
