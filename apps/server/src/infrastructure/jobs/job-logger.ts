import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from '../logger';

/** Forwards only the error object, because graphile-worker's log text quotes error messages. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(scope => (level, _text, metadata) => {
    if (String(level) !== 'error') return;
    logger.error({ error: metadata?.error, task: scope.taskIdentifier }, 'job runner error');
  });
}
