import {
  canControlComputers,
  type ComputerState,
  type ProviderLink,
} from '@wardroom/contracts/computers';
import type { TeamRole } from '@wardroom/contracts/teams';
import { i18n } from '../../i18n/i18n';

interface ActionConditions {
  state: ComputerState;
  role: TeamRole;
  link: ProviderLink;
  isOnline: boolean;
}

/** Says why no action is available, or returns undefined when at least one is. */
export function describeActionRestriction({
  state,
  role,
  link,
  isOnline,
}: ActionConditions): string | undefined {
  if (!canControlComputers(role)) return i18n.t('computers.restrictions.role');
  if (!isOnline) return i18n.t('computers.restrictions.offline');
  if (link.status === 'failing') return i18n.t('computers.restrictions.linkFailing');
  if (state === 'running' || state === 'stopped') return undefined;
  return i18n.t(`computers.restrictions.${state}`);
}
