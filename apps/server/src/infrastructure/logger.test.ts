import { expect, it } from 'vitest';
import { createLogger } from './logger';

function logError(error) {
  const lines = [];
  createLogger('info', { write: line => lines.push(line) }).error({ error }, 'request failed');
  return lines.join('');
}

it('omits the messages of an error and its cause', () => {
  const error = new Error('params:\nat secret-one', { cause: new Error('secret-two') });

  expect(logError(error)).not.toContain('secret-');
});

it('logs the type and code of an error', () => {
  const error = Object.assign(new RangeError('out of range'), { code: '22003' });

  expect(JSON.parse(logError(error)).error).toMatchObject({ type: 'RangeError', code: '22003' });
});
