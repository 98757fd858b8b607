import type { IncomingHttpHeaders } from 'node:http';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import type { Clock } from '../../../infrastructure/clock';

const FIRST_DELAY_MS = 10 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;
/** The share of a quota that deferrable requests leave to actions and to the team's other software. */
const RESERVED_QUOTA_RATIO = 0.25;

/** Derives request delays from the status and rate limit headers of a provider's responses. */
interface Backoff {
  /** 0 when a request may be sent now. */
  getDelayMs(isDeferrable?: boolean): number;
  recordResponse(status: number, headers: IncomingHttpHeaders): void;
}

export function createBackoff(clock: Clock): Backoff {
  let resumeTimeMs = 0;
  let deferrableResumeTimeMs = 0;
  let nextDelayMs = FIRST_DELAY_MS;

  return {
    getDelayMs(isDeferrable) {
      const timeMs = Math.max(resumeTimeMs, isDeferrable ? deferrableResumeTimeMs : 0);
      return Math.max(0, timeMs - clock.now().getTime());
    },

    recordResponse(status, headers) {
      const nowMs = clock.now().getTime();
      // `RateLimit-Reset` is ignored: at Hetzner it is the time of full recovery, up to an hour away.
      const quotaRatio =
        Number(headers['ratelimit-remaining']) / Number(headers['ratelimit-limit']);
      deferrableResumeTimeMs = quotaRatio < RESERVED_QUOTA_RATIO ? nowMs + MINUTE_MS : 0;
      // Responses that were in flight when the delay began do not change it.
      if (nowMs < resumeTimeMs) return;
      if (status !== 429) {
        nextDelayMs = FIRST_DELAY_MS;
        return;
      }
      const retryAfterMs = Math.min(Number(headers['retry-after']) * SECOND_MS, HOUR_MS);
      resumeTimeMs = nowMs + (retryAfterMs > 0 ? retryAfterMs : nextDelayMs);
      nextDelayMs = Math.min(2 * nextDelayMs, MAX_DELAY_MS);
    },
  };
}
