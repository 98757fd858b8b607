import { DAY_MS, HOUR_MS } from '@wardroom/contracts/common';
import type { Team } from '@wardroom/contracts/teams';
import { i18n } from '../i18n/i18n';

/** Rounds to the nearest unit, so that a new 7-day invite reads `Expires in 7 days`. */
export function formatExpiry(remainingMs: number): string {
  if (remainingMs < HOUR_MS) return i18n.t('teams.expiry.soon');
  if (remainingMs < DAY_MS)
    return i18n.t('teams.expiry.hours', { count: Math.round(remainingMs / HOUR_MS) });
  return i18n.t('teams.expiry.days', { count: Math.round(remainingMs / DAY_MS) });
}

/** `4 members · You’re the owner`. */
export function formatTeamSummary({ memberCount, role }: Team): string {
  const members = i18n.t('teams.memberCount', { count: memberCount });
  return `${members} · ${i18n.t(`teams.ownRoles.${role}`)}`;
}
