import type { Computer, ComputerAction } from '@wardroom/contracts/computers';
import { COMPUTER_NOTIFICATIONS_ENABLED } from '../../chat/notifications/preferences';
import { readPreference } from '../../database/preferences';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import { describeAction, describeFailure } from './describe-action';

interface ActionNotifier {
  observeComputer: (computer: Computer) => void;
  getPendingComputerIds: () => string[];
}

/** Shows one local notification when an action of `userId` that was seen pending ends. */
export function createActionNotifier(
  { capabilities, database }: Services,
  userId: string,
): ActionNotifier {
  const pendingActionIds = new Map<string, string>();

  async function showOutcome({ id, name }: Computer, action: ComputerAction): Promise<void> {
    if (!(await readPreference(database, COMPUTER_NOTIFICATIONS_ENABLED))) return;
    const failure = describeFailure(action);
    await capabilities.notifications.showNotification({
      id: `computer-${id}`,
      channel: { id: 'computers', name: i18n.t('computers.notificationChannel') },
      title: i18n.t(`computers.actions.${action.kind}.${failure ? 'failed' : 'succeeded'}`, {
        name,
      }),
      body: failure ?? describeAction(action, userId),
      linkPath: `computers/${id}`,
    });
  }

  return {
    getPendingComputerIds: () => [...pendingActionIds.keys()],
    observeComputer(computer) {
      const action = computer.lastAction;
      const pendingActionId = pendingActionIds.get(computer.id);
      pendingActionIds.delete(computer.id);
      if (action?.actor.id !== userId) return;
      if (action.outcome === 'pending') pendingActionIds.set(computer.id, action.id);
      else if (action.id === pendingActionId)
        showOutcome(computer, action).catch(capabilities.reportError);
    },
  };
}
