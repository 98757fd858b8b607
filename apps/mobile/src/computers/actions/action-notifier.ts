import type { Computer, ComputerAction } from '@wardroom/contracts/computers';
import { i18n } from '../../i18n/i18n';
import { showNotification } from '../../notifications/notifications';
import type { Services } from '../../services/services';
import { describeAction, describeFailure } from './describe-action';

interface ActionNotifier {
  observeComputer: (computer: Computer) => void;
  getPendingComputerIds: () => string[];
}

/** Shows one local notification when an action of `userId` that was seen pending ends. */
export function createActionNotifier(services: Services, userId: string): ActionNotifier {
  const pendingActionIds = new Map<string, string>();

  async function showOutcome({ id, name }: Computer, action: ComputerAction): Promise<void> {
    const failure = describeFailure(action);
    await showNotification(services, {
      kind: 'computerAction',
      subjectId: id,
      title: i18n.t(`computers.actions.${action.kind}.${failure ? 'failed' : 'succeeded'}`, {
        name,
      }),
      body: failure ?? describeAction(action, userId),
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
        showOutcome(computer, action).catch(services.capabilities.reportError);
    },
  };
}
