import type { Team } from '@wardroom/contracts/teams';
import { i18n } from '../i18n/i18n';

/** `4 members · You’re the owner`. */
export function formatTeamSummary({ memberCount, role }: Team): string {
  const members = i18n.t('members.count', { count: memberCount });
  return `${members} · ${i18n.t(`teams.ownRoles.${role}`)}`;
}
