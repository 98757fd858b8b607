import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  runComputerActionEndpoint,
  type ActionKind,
  type Computer,
} from '@wardroom/contracts/computers';
import { useShowToast } from '@wardroom/design';
import { useServices } from '../../services/context';
import { computerQueryKeys } from '../cache';
import { useComputerCache } from '../use-computer-cache';
import { describeFailure } from './describe-action';

export interface ActionRequest {
  computer: Computer;
  action: ActionKind;
}

export function useComputerAction(): UseMutationResult<Computer, Error, ActionRequest> {
  const { api, queryClient, capabilities } = useServices();
  const cache = useComputerCache();
  const showToast = useShowToast();

  async function requestNotificationPermission(): Promise<void> {
    const { notifications } = capabilities;
    if ((await notifications.getPermission()) === 'undetermined')
      await notifications.requestPermission();
  }

  return useMutation({
    mutationFn: ({ computer, action }: ActionRequest) =>
      api.request(runComputerActionEndpoint, { params: { computerId: computer.id, action } }),
    onSuccess(computer) {
      cache.applyComputer(computer);
      const failure = computer.lastAction && describeFailure(computer.lastAction);
      capabilities.playHaptic(failure ? 'error' : 'success');
      if (failure) showToast(failure, 'danger');
      else requestNotificationPermission().catch(capabilities.reportError);
    },
    // After a conflict or a lost response, the cached state is probably out of date.
    onError: () => void queryClient.invalidateQueries({ queryKey: computerQueryKeys.all }),
  });
}
