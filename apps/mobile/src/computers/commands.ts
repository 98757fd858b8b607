import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  canControlComputers,
  canForceStop,
  isActionAllowed,
  isReservedByOtherUser,
  type ActionCommand,
  type ActionKind,
} from '@wardroom/contracts/computers';
import type { ButtonVariant, IconGlyph, Tone } from '@wardroom/design';
import Play from 'lucide-react-native/icons/play';
import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useIsOnline } from '../services/api-hooks';
import { useServerNow } from './server-time';
import type { ComputerAccess } from './use-computer';

interface CommandAppearance {
  icon: IconGlyph;
  buttonVariant: ButtonVariant;
  /** For an activity row and a chart marker, once the action has completed. */
  tone: Tone;
}

interface CommandAvailability {
  commands: ActionCommand[];
  /** Why Start, Restart and Stop are all unavailable. */
  restriction?: string;
}

export const ACTION_DISPLAY_ORDER: ActionKind[] = ['start', 'restart', 'stop'];

export const COMMAND_APPEARANCES: Record<ActionCommand, CommandAppearance> = {
  start: { icon: Play, buttonVariant: 'primary', tone: 'success' },
  restart: { icon: RotateCw, buttonVariant: 'secondary', tone: 'accent' },
  stop: { icon: Power, buttonVariant: 'dangerSubtle', tone: 'muted' },
  'force-stop': { icon: ZapOff, buttonVariant: 'dangerSubtle', tone: 'muted' },
};

export function useCanRequestStart({ computer, link, role }: ComputerAccess): boolean {
  const isReserved = isReservedByOtherUser(computer, useAccount().id);
  if (canControlComputers(role) || link.isViewOnly) return false;
  return computer.state === 'stopped' && !computer.startRequest && !isReserved;
}

export function useAvailableCommands({
  computer,
  role,
  link,
}: ComputerAccess): CommandAvailability {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const nowMs = useServerNow(MINUTE_MS);
  const { state } = computer;

  function findAccessRestriction(): string | undefined {
    if (!canControlComputers(role)) return t('computers.restrictions.role');
    if (link.isViewOnly) return t('computers.restrictions.viewOnly', { name: link.name });
    if (!isOnline) return t('computers.restrictions.offline');
    if (link.status === 'failing')
      return t('computers.restrictions.linkFailing', { name: link.name });
    return undefined;
  }

  const restriction = findAccessRestriction();
  if (restriction) return { commands: [], restriction };
  const commands: ActionCommand[] = ACTION_DISPLAY_ORDER.filter(kind =>
    isActionAllowed(kind, state),
  );
  if (canForceStop(computer, nowMs)) commands.push('force-stop');
  if (state === 'running' || state === 'stopped') return { commands };
  return { commands, restriction: t(`computers.restrictions.${state}`) };
}
