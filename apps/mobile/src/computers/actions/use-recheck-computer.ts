import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { recheckComputerEndpoint, type Computer } from '@wardroom/contracts/computers';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { mergeComputer } from '../use-computer-list';

export function useRecheckComputer(computerId: string): UseMutationResult<Computer, Error, void> {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  return useMutation<Computer>({
    mutationFn: () => api.request(recheckComputerEndpoint, { params: { computerId } }),
    onSuccess(computer) {
      mergeComputer(queryClient, computer);
      if (computer.state === 'error') showToast(t('computers.detail.recheckUnchanged'), 'danger');
    },
    onError: useShowError(),
  });
}
