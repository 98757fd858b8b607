import { canControlComputers, type ComputerDetail } from '@wardroom/contracts/computers';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/api-hooks';

export type ActionTarget = Pick<ComputerDetail, 'computer' | 'role' | 'link' | 'teamName'>;

/** The reason why no action is available, or undefined when at least one is. */
export function useActionRestriction({
  computer: { state },
  role,
  link,
}: ActionTarget): string | undefined {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!canControlComputers(role)) return t('computers.restrictions.role');
  if (!isOnline) return t('computers.restrictions.offline');
  if (link.status === 'failing') return t('computers.restrictions.linkFailing');
  if (state === 'running' || state === 'stopped') return undefined;
  return t(`computers.restrictions.${state}`);
}
